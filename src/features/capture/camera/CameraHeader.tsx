import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import { AccuracyBadge } from '@/features/position/AccuracyBadge';
import type { FlashMode } from '@/services/camera';
import type { MediaKind } from '@/types/media';

/** A video's light is the torch, which has no automatic mode. */
const NEXT_FLASH_MODES: Record<MediaKind, Record<FlashMode, FlashMode>> = {
  photo: { off: 'auto', auto: 'on', on: 'off' },
  video: { off: 'on', auto: 'on', on: 'off' },
};

interface CameraHeaderProps {
  mode: MediaKind;
  flash: FlashMode;
  onChangeFlash: (flash: FlashMode) => void;
}

export function CameraHeader({ mode, flash, onChangeFlash }: CameraHeaderProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={X}
        size="large"
        accessibilityLabel={t('common.close')}
        onPress={router.back}
      />
      <AccuracyBadge />
      <View>
        <IconButton
          icon={flash === 'off' ? ZapOff : Zap}
          size="large"
          color={flash === 'on' ? 'warning' : 'onSurface'}
          accessibilityLabel={t(`capture.camera.flash.${flash}`)}
          onPress={() => onChangeFlash(NEXT_FLASH_MODES[mode][flash])}
        />
        {flash === 'auto' && (
          <AppText variant="tabStrong" aria-hidden allowFontScaling={false} style={styles.autoMark}>
            A
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  autoMark: { position: 'absolute', right: spacing.md, bottom: spacing.sm, pointerEvents: 'none' },
});
