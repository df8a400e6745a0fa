import Copy from 'lucide-react-native/icons/copy';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactNode, useState } from 'react';

import { SwitchRow } from '@/components/form/SwitchRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { AccuracyBadge } from '@/features/position/AccuracyBadge';
import { ManualPositionOverlay } from '@/features/position/manual/ManualPositionOverlay';
import { createGpsPosition, createManualPosition } from '@/features/position/positionValue';
import { isLocationBlocked } from '@/features/position/tracker/watchLocation';
import { useCurrentPosition } from '@/features/position/useCurrentPosition';

import { type BatchGroup, getGroupSighting } from '../batchGroup';
import { findPreviousPosition, type PositionChoice } from '../groupEdits';

interface GroupPositionSheetProps {
  group: BatchGroup;
  groups: BatchGroup[];
  onAssign: (groupIds: string[], choice: PositionChoice) => void;
  onClose: () => void;
}

export function GroupPositionSheet({
  group,
  groups,
  onAssign,
  onClose,
}: GroupPositionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { access, fix } = useCurrentPosition();
  const [appliesToAll, setAppliesToAll] = useState(false);
  const [isMapVisible, setIsMapVisible] = useState(false);
  const previousPosition = findPreviousPosition(groups, group.id);
  const otherIdsWithoutPosition = groups
    .filter((other) => other.id !== group.id && getGroupSighting(other).position === null)
    .map(({ id }) => id);

  function submitChoice(choice: PositionChoice): void {
    onClose();
    onAssign(appliesToAll ? [group.id, ...otherIdsWithoutPosition] : [group.id], choice);
  }

  return (
    <>
      <BottomSheet
        visible
        title={t('batchImport.position.title')}
        subtitle={t('batchImport.position.hint')}
        onClose={onClose}
      >
        {otherIdsWithoutPosition.length > 0 && (
          <ListGroup>
            <SwitchRow
              label={t('batchImport.position.all')}
              description={t('batchImport.position.others', {
                count: otherIdsWithoutPosition.length,
              })}
              value={appliesToAll}
              onChange={setAppliesToAll}
            />
          </ListGroup>
        )}
        <ListGroup>
          {previousPosition && (
            <ListRow
              icon={Copy}
              title={t('batchImport.position.previous')}
              onPress={() => submitChoice('previous')}
            />
          )}
          <ListRow
            icon={LocateFixed}
            title={t('position.useCurrent')}
            subtitle={
              fix
                ? undefined
                : t(`position.badge.${isLocationBlocked(access) ? 'unavailable' : 'searching'}`)
            }
            accessory={fix && <AccuracyBadge />}
            disabled={fix === null}
            onPress={() => fix && submitChoice(createGpsPosition(fix))}
          />
          <ListRow
            icon={MapIcon}
            title={t('sighting.wereYouHere.map')}
            showChevron
            onPress={() => setIsMapVisible(true)}
          />
        </ListGroup>
      </BottomSheet>
      <ManualPositionOverlay
        visible={isMapVisible}
        initialPosition={group.assignedPosition}
        initialCenter={previousPosition}
        onSubmit={(position) => submitChoice(createManualPosition(position))}
        onClose={() => setIsMapVisible(false)}
      />
    </>
  );
}
