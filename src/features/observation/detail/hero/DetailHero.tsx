import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { MediaCarousel } from './MediaCarousel';
import { NoMediaHero } from './NoMediaHero';
import { openEditor } from '../../navigation';
import type { DisplayedObservation } from '../useDisplayedObservation';

const MIN_HEIGHT = 200;
const MAX_HEIGHT_PER_WIDTH = 0.9;
const MAX_WINDOW_FRACTION = 0.42;

interface DetailHeroProps {
  observation: DisplayedObservation;
  width: number;
  topInset: number;
}

export function DetailHero({ observation, width, topInset }: DetailHeroProps): ReactNode {
  const { height: windowHeight } = useWindowDimensions();
  const { id, media, taxonPath } = observation;
  const minHeight = topInset + MIN_HEIGHT;

  if (media.length === 0) {
    return (
      <NoMediaHero taxonPath={taxonPath} height={minHeight} onAddPhotos={() => openEditor(id)} />
    );
  }

  const height = Math.min(width * MAX_HEIGHT_PER_WIDTH, windowHeight * MAX_WINDOW_FRACTION);
  return <MediaCarousel items={media} width={width} height={Math.max(height, minHeight)} />;
}
