import BookOpen from 'lucide-react-native/icons/book-open';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ActionSheet } from '@/components/overlay/ActionSheet';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useObservationName } from '@/core/observation/useObservationName';
import type { ObservationSummary } from '@/types/observation';

import type { DetailOverlay } from './detailOverlay';
import { openAlbumNode, openEditor } from '../../navigation';

interface ObservationMenuProps {
  observation: ObservationSummary;
  onSelect: (overlay: DetailOverlay) => void;
  onClose: () => void;
}

export function ObservationMenu({
  observation,
  onSelect,
  onClose,
}: ObservationMenuProps): ReactNode {
  const { t } = useTranslation();
  const getObservationName = useObservationName();
  const { id, taxon } = observation;
  const actions = [
    { label: t('common.edit'), icon: Pencil, onPress: () => openEditor(id) },
    taxon && {
      label: t('detail.showInAlbum'),
      icon: BookOpen,
      onPress: () => openAlbumNode(taxon.id),
    },
    {
      label: t('repair.merge.action'),
      description: t('repair.merge.description'),
      icon: Merge,
      onPress: () => onSelect({ kind: 'merge' }),
    },
    {
      label: t('detail.delete.action'),
      icon: Trash,
      destructive: true,
      onPress: () => onSelect({ kind: 'deleteObservation' }),
    },
  ];

  return (
    <ActionSheet
      visible
      title={getObservationName(observation).text}
      actions={actions.filter((action) => action !== null)}
      onClose={onClose}
    />
  );
}
