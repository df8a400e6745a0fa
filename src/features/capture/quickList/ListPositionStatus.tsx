import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { getDistanceM } from '@/core/coordinates/distance';
import { formatPosition } from '@/core/coordinates/formatPosition';
import { usePositionFormatter } from '@/core/coordinates/usePositionFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import { ManualPositionOverlay } from '@/features/position/manual/ManualPositionOverlay';
import { PositionBanner } from '@/features/position/PositionBanner';
import { createGpsPosition, createManualPosition } from '@/features/position/positionValue';
import { isLocationBlocked } from '@/features/position/tracker/watchLocation';
import { useCurrentPosition } from '@/features/position/useCurrentPosition';
import { useSettings } from '@/stores/settingsStore';
import type { SightingPosition } from '@/types/position';

import { getAccuratePosition } from '../instantSighting';
import { SITE_RADIUS_M } from './quickListEntry';
import type { ListPosition } from './useListPosition';

/** Shows nothing while the list follows a usable fix. */
export function ListPositionStatus({ listPosition }: { listPosition: ListPosition }): ReactNode {
  const { t } = useTranslation();
  const { coordFormat } = useSettings();
  const { formatDistance } = usePositionFormatter();
  const { access, fix } = useCurrentPosition();
  const [isMapVisible, setIsMapVisible] = useState(false);
  const { manualPosition, resolvePosition, applyChoice } = listPosition;

  const isFollowingGps = resolvePosition(fix)?.source === 'gps';
  const isAccessLimited = isLocationBlocked(access) || access === 'approximate';
  const userPosition = getAccuratePosition(fix);
  const distanceM = manualPosition && userPosition ? getDistanceM(manualPosition, userPosition) : 0;

  function getSubtitle(): string | undefined {
    if (manualPosition) return formatPosition(manualPosition, coordFormat).text;
    return isAccessLimited ? undefined : t('quickRecord.position.waiting');
  }

  function submitChoice(position: SightingPosition): void {
    applyChoice(position);
    setIsMapVisible(false);
  }

  return (
    <>
      {!isFollowingGps && (
        <View style={styles.status}>
          {isAccessLimited && !manualPosition && <PositionBanner notice={access} />}
          {userPosition && distanceM > SITE_RADIUS_M && (
            <Banner
              message={t('quickRecord.position.distant', { distance: formatDistance(distanceM) })}
              actions={[
                { label: t('position.useCurrent'), onPress: () => applyChoice(userPosition) },
              ]}
            />
          )}
          <ListGroup>
            <ListRow
              icon={MapPin}
              title={t(`quickRecord.position.${manualPosition ? 'fixed' : 'set'}`)}
              subtitle={getSubtitle()}
              showChevron
              onPress={() => setIsMapVisible(true)}
            />
          </ListGroup>
        </View>
      )}
      <ManualPositionOverlay
        visible={isMapVisible}
        initialPosition={manualPosition}
        onSubmit={(position) => submitChoice(createManualPosition(position))}
        onSelectFix={(selectedFix) => submitChoice(createGpsPosition(selectedFix))}
        onClose={() => setIsMapVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm, paddingBottom: spacing.md },
});
