import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { QueryContent } from '@/components/QueryContent';
import { useObservationName } from '@/core/observation/useObservationName';
import { listPinnedObservations, type Period } from '@/db/distribution/pinQueries';
import { useDatabasePages } from '@/db/hooks/useDatabasePages';
import { MapView } from '@/features/map/MapView';
import type { MapPins } from '@/features/map/page/mapState';
import { usePins } from '@/features/map/usePins';
import type { ObservationFilter } from '@/types/observation';

import { PinCard } from './PinCard';
import { useUserLocator } from './useUserLocator';

interface DistributionMapProps {
  filter: ObservationFilter;
  period?: Period;
}

export function DistributionMap({ filter, period }: DistributionMapProps): ReactNode {
  const pinsQuery = usePins(filter, period);
  return <QueryContent query={pinsQuery}>{(pins) => <PinMap pins={pins} />}</QueryContent>;
}

interface Selection {
  pinIds: number[];
  /** Pin ids are valid only for the pins among which they were selected. */
  pinsJson: string;
}

function PinMap({ pins }: { pins: MapPins }): ReactNode {
  const getObservationName = useObservationName();
  const { locator, fix } = useUserLocator();
  const [selection, setSelection] = useState<Selection | null>(null);
  if (selection && selection.pinsJson !== pins.pinsJson) setSelection(null);

  const pinIds = selection?.pinIds ?? [];
  const observations = useDatabasePages(
    ['pinnedObservations', pinIds],
    (database, cursor) => listPinnedObservations(database, pinIds, cursor),
    { isEnabled: selection !== null },
  );
  const newestObservation = observations.query.data?.[0];

  return (
    <MapView
      mode="browse"
      pins={pins}
      selection={
        newestObservation && {
          ...newestObservation,
          label: getObservationName(newestObservation).text,
        }
      }
      userPosition={fix}
      locator={locator}
      onSelectPins={(selectedIds) => setSelection({ pinIds: selectedIds, pinsJson: pins.pinsJson })}
      onPickPosition={() => setSelection(null)}
      style={styles.map}
    >
      {selection && (
        <PinCard
          key={pinIds[0]}
          pinCount={pinIds.length}
          observations={observations}
          onClose={() => setSelection(null)}
        />
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
