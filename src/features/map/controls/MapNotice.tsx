import CloudOff from 'lucide-react-native/icons/cloud-off';
import Globe from 'lucide-react-native/icons/globe';
import Locate from 'lucide-react-native/icons/locate';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius, spacing } from '@/core/theme/tokens';

import type { TileFailure } from '../page/protocol';

const ICONS = { locating: Locate, offline: WifiOff, unavailable: CloudOff, fallback: Globe };

/** `fallback`: OpenStreetMap is displayed although the setting is the Swiss map. */
export type TileNoticeKind = TileFailure | 'fallback';

export function MapNotice({ kind }: { kind: TileNoticeKind | 'locating' }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const message = t(`map.notice.${kind}`);
  useAnnouncement(message);

  return (
    <View style={styles.notice}>
      <Icon icon={ICONS[kind]} size={16} color="onPhotoOverlay" />
      <AppText
        variant="caption"
        color="onPhotoOverlay"
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    padding: spacing.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.photoOverlay,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
