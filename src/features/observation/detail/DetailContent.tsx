import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { FormColumn } from '@/components/layout/FormColumn';
import { useMeasuredSize } from '@/components/layout/useMeasuredSize';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import { useDatabasePages } from '@/db/hooks/useDatabasePages';
import { listSightings } from '@/db/sightings/sightingQueries';

import { ActiveOverlay } from './actions/ActiveOverlay';
import type { DetailOverlay } from './actions/detailOverlay';
import { DetailHeader, HEADER_HEIGHT } from './DetailHeader';
import { DetailHero } from './hero/DetailHero';
import { ObservationOverview } from './overview/ObservationOverview';
import { SightingDistribution } from './sightings/SightingDistribution';
import { SightingList } from './sightings/SightingList';
import type { DisplayedObservation } from './useDisplayedObservation';

interface DetailContentProps {
  observation: DisplayedObservation;
  /** Height of the status bar that overlaps the hero. */
  topInset: number;
  onBack?: () => void;
  onClose?: () => void;
  onRemoved: (successorId: string | null) => void;
}

export function DetailContent({
  observation,
  topInset,
  onBack,
  onClose,
  onRemoved,
}: DetailContentProps): ReactNode {
  const { t } = useTranslation();
  const { size: heroSize, onLayout: onHeroLayout } = useMeasuredSize();
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const [overlay, setOverlay] = useState<DetailOverlay | null>(null);
  const sightingPages = useDatabasePages(['sightings', observation.id], (database, cursor) =>
    listSightings(database, observation.id, cursor),
  );

  function openLatestPosition(): void {
    const sighting = sightingPages.query.data?.[0];
    if (sighting) setOverlay({ kind: 'openIn', sighting });
  }

  return (
    <View style={styles.container}>
      <DetailHeader
        observation={observation}
        topInset={topInset}
        isOpaque={isHeaderOpaque}
        onBack={onBack}
        onClose={onClose}
        onOpenMenu={() => setOverlay({ kind: 'observationMenu' })}
      />
      <SightingList
        pages={sightingPages}
        header={
          <>
            <View testID="detail-hero" onLayout={onHeroLayout} style={styles.hero}>
              <DetailHero observation={observation} width={heroSize.width} topInset={topInset} />
            </View>
            <FormColumn style={styles.overview}>
              <ObservationOverview observation={observation} />
              <SightingDistribution observationId={observation.id} onOpenIn={openLatestPosition} />
            </FormColumn>
          </>
        }
        onScroll={(offset) =>
          setIsHeaderOpaque(offset + topInset + HEADER_HEIGHT > heroSize.height)
        }
        onSelect={(sighting) => setOverlay({ kind: 'sightingMenu', sighting })}
      />
      <BottomBar>
        <Button
          icon={Plus}
          label={t('detail.addSighting')}
          onPress={() => setOverlay({ kind: 'addSighting' })}
        />
      </BottomBar>
      {overlay && (
        <ActiveOverlay
          observation={observation}
          overlay={overlay}
          onChange={setOverlay}
          onClose={() => setOverlay(null)}
          onRemoved={onRemoved}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hero: { overflow: 'hidden' },
  overview: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
});
