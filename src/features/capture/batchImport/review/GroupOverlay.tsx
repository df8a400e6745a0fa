import type { ReactNode } from 'react';

import { useTranslation } from '@/core/i18n/I18nProvider';
import { DateTimeOverlay } from '@/features/sighting/DateTimeOverlay';
import { TaxonPicker } from '@/features/taxonomy/picker/TaxonPicker';

import { GroupMenu } from './GroupMenu';
import { GroupPositionSheet } from './GroupPositionSheet';
import { SplitSheet } from './SplitSheet';
import type { GroupEdit } from '../batch';
import { type BatchGroup, getGroupSighting } from '../batchGroup';
import {
  assignPosition,
  assignTaxon,
  assignTime,
  joinPreviousGroup,
  splitGroup,
} from '../groupEdits';

export type GroupOverlayKind = 'menu' | 'taxon' | 'position' | 'time' | 'split';

interface GroupOverlayProps {
  kind: GroupOverlayKind;
  group: BatchGroup;
  groups: BatchGroup[];
  onEdit: (edit: GroupEdit) => void;
  onOpenOverlay: (kind: GroupOverlayKind) => void;
  onClose: () => void;
}

export function GroupOverlay({
  kind,
  group,
  groups,
  onEdit,
  onOpenOverlay,
  onClose,
}: GroupOverlayProps): ReactNode {
  const { t } = useTranslation();

  switch (kind) {
    case 'menu':
      return (
        <GroupMenu
          group={group}
          groups={groups}
          onJoin={() => onEdit((current) => joinPreviousGroup(current, group.id))}
          onChooseTaxon={() => onOpenOverlay('taxon')}
          onSetPosition={() => onOpenOverlay('position')}
          onSetTime={() => onOpenOverlay('time')}
          onRemove={() => onEdit((current) => current.filter(({ id }) => id !== group.id))}
          onClose={onClose}
        />
      );
    case 'taxon':
      return (
        <TaxonPicker
          visible
          value={group.taxon?.id ?? null}
          onChange={(taxon) => onEdit((current) => assignTaxon(current, group.id, taxon))}
          onClose={onClose}
        />
      );
    case 'position':
      return (
        <GroupPositionSheet
          group={group}
          groups={groups}
          onAssign={(ids, choice) => onEdit((current) => assignPosition(current, ids, choice))}
          onClose={onClose}
        />
      );
    case 'time':
      return (
        <DateTimeOverlay
          visible
          title={t('sighting.dateTime')}
          mode="datetime"
          value={getGroupSighting(group).observedAt}
          onSelect={(observedAt) => onEdit((current) => assignTime(current, group.id, observedAt))}
          onClose={onClose}
        />
      );
    case 'split':
      return (
        <SplitSheet
          group={group}
          onSplit={(indexes) => onEdit((current) => splitGroup(current, group.id, indexes))}
          onClose={onClose}
        />
      );
  }
}
