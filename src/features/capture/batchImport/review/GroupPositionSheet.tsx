import { type ReactNode, useState } from 'react';

import { SwitchRow } from '@/components/form/SwitchRow';
import { ListGroup } from '@/components/ListGroup';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { ManualPositionOverlay } from '@/features/position/manual/ManualPositionOverlay';
import { createGpsPosition, createManualPosition } from '@/features/position/positionValue';

import { PositionChoices } from '../../PositionChoices';
import { type BatchGroup, getGroupSighting } from '../batchGroup';
import { findPreviousSighting, type PositionChoice } from '../groupEdits';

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
  const [appliesToAll, setAppliesToAll] = useState(false);
  const [isMapVisible, setIsMapVisible] = useState(false);
  const previousSighting = findPreviousSighting(groups, group.id);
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
        <PositionChoices
          previousSighting={previousSighting}
          onSelectPrevious={() => submitChoice('previous')}
          onSelectFix={(fix) => submitChoice(createGpsPosition(fix))}
          onOpenMap={() => setIsMapVisible(true)}
        />
      </BottomSheet>
      <ManualPositionOverlay
        visible={isMapVisible}
        initialPosition={group.assignedPosition}
        initialCenter={previousSighting}
        onSubmit={(position) => submitChoice(createManualPosition(position))}
        onClose={() => setIsMapVisible(false)}
      />
    </>
  );
}
