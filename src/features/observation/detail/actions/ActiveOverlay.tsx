import type { ReactNode } from 'react';

import { useObservationName } from '@/core/observation/useObservationName';
import { OpenInSheet } from '@/features/map/links/OpenInSheet';
import { SightingSheet } from '@/features/sighting/SightingSheet';

import { DeleteObservationDialog } from './DeleteObservationDialog';
import { DeleteSightingDialog } from './DeleteSightingDialog';
import type { DetailOverlay } from './detailOverlay';
import { ObservationMenu } from './ObservationMenu';
import { SightingMenu } from './SightingMenu';
import { MergeFlow } from '../../repair/MergeFlow';
import { MoveSightingFlow } from '../../repair/MoveSightingFlow';
import type { DisplayedObservation } from '../useDisplayedObservation';

interface ActiveOverlayProps {
  observation: DisplayedObservation;
  overlay: DetailOverlay;
  onChange: (overlay: DetailOverlay) => void;
  onClose: () => void;
  onRemoved: (successorId: string | null) => void;
}

export function ActiveOverlay({
  observation,
  overlay,
  onChange,
  onClose,
  onRemoved,
}: ActiveOverlayProps): ReactNode {
  const getObservationName = useObservationName();

  switch (overlay.kind) {
    case 'observationMenu':
      return <ObservationMenu observation={observation} onSelect={onChange} onClose={onClose} />;
    case 'sightingMenu':
      return <SightingMenu sighting={overlay.sighting} onSelect={onChange} onClose={onClose} />;
    case 'addSighting':
      return <SightingSheet visible observation={observation} onClose={onClose} />;
    case 'editSighting':
      return (
        <SightingSheet
          visible
          observation={observation}
          sighting={overlay.sighting}
          onClose={onClose}
        />
      );
    case 'openIn':
      return (
        <OpenInSheet
          visible
          position={overlay.sighting}
          label={getObservationName(observation).text}
          onClose={onClose}
        />
      );
    case 'merge':
      return <MergeFlow source={observation} onMerged={onRemoved} onClose={onClose} />;
    case 'moveSighting':
      return (
        <MoveSightingFlow
          source={observation}
          sightingId={overlay.sighting.id}
          onMerged={onRemoved}
          onClose={onClose}
        />
      );
    case 'deleteSighting':
      return (
        <DeleteSightingDialog
          sighting={overlay.sighting}
          isOnlySighting={observation.sightingCount === 1}
          onDeleteObservation={() => onChange({ kind: 'deleteObservation' })}
          onClose={onClose}
        />
      );
    case 'deleteObservation':
      return (
        <DeleteObservationDialog
          observation={observation}
          onDeleted={() => onRemoved(null)}
          onClose={onClose}
        />
      );
  }
}
