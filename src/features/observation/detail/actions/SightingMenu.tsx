import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { ActionSheet } from '@/components/overlay/ActionSheet';
import { formatPosition } from '@/core/coordinates/formatPosition';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useSettings } from '@/stores/settingsStore';
import type { Sighting } from '@/types/sighting';

import type { DetailOverlay } from './detailOverlay';

const MENU_ITEMS = [
  { kind: 'openIn', labelKey: 'map.openIn.title', icon: ExternalLink },
  { kind: 'editSighting', labelKey: 'detail.sighting.edit', icon: Pencil },
  { kind: 'moveSighting', labelKey: 'repair.move.action', icon: CornerUpRight },
  { kind: 'deleteSighting', labelKey: 'detail.sighting.delete', icon: Trash },
] as const;

interface SightingMenuProps {
  sighting: Sighting;
  onSelect: (overlay: DetailOverlay) => void;
  onClose: () => void;
}

export function SightingMenu({ sighting, onSelect, onClose }: SightingMenuProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { coordFormat } = useSettings();

  return (
    <ActionSheet
      visible
      title={formatDateTime(sighting.observedAt)}
      subtitle={<AppText variant="monoSmall">{formatPosition(sighting, coordFormat).text}</AppText>}
      actions={MENU_ITEMS.map(({ kind, labelKey, icon }) => ({
        label: t(labelKey),
        icon,
        destructive: kind === 'deleteSighting',
        onPress: () => onSelect({ kind, sighting }),
      }))}
      onClose={onClose}
    />
  );
}
