import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Merge from 'lucide-react-native/icons/merge';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { ActionSheet, type SheetAction } from '@/components/overlay/ActionSheet';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { MAX_MEDIA_COUNT } from '@/core/media/limits';

import { type BatchGroup, getGroupSighting, hasValidPhotoTime } from '../batchGroup';
import { canJoinGroups } from '../groupEdits';

interface GroupMenuProps {
  group: BatchGroup;
  groups: BatchGroup[];
  onJoin: () => void;
  onChooseTaxon: () => void;
  onSetPosition: () => void;
  onSetTime: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function GroupMenu({
  group,
  groups,
  onJoin,
  onChooseTaxon,
  onSetPosition,
  onSetTime,
  onRemove,
  onClose,
}: GroupMenuProps): ReactNode {
  const { t } = useTranslation();
  const index = groups.findIndex(({ id }) => id === group.id);
  const previous = groups[index - 1];

  const actions: SheetAction[] = [
    { icon: Search, label: t('batchImport.group.chooseTaxon'), onPress: onChooseTaxon },
  ];
  if (getGroupSighting(group).isPhotoPositionMissing) {
    actions.push({ icon: MapPin, label: t('batchImport.position.title'), onPress: onSetPosition });
  }
  if (!hasValidPhotoTime(group)) {
    actions.push({ icon: Calendar, label: t('batchImport.group.setTime'), onPress: onSetTime });
  }
  if (previous) {
    const canJoin = canJoinGroups(previous, group);
    actions.push({
      icon: Merge,
      label: t('batchImport.join.withPrevious'),
      description: canJoin ? undefined : t('editor.media.limit', { max: MAX_MEDIA_COUNT }),
      disabled: !canJoin,
      onPress: onJoin,
    });
  }
  actions.push({
    icon: X,
    label: t('batchImport.group.remove'),
    description: t('batchImport.libraryUnchanged'),
    destructive: true,
    onPress: onRemove,
  });

  return (
    <ActionSheet
      visible
      title={t('batchImport.group.title', { number: index + 1 })}
      actions={actions}
      onClose={onClose}
    />
  );
}
