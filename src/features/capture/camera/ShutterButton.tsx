import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius } from '@/core/theme/tokens';
import type { MediaKind } from '@/types/media';

const RING_SIZE = 84;
const DISC_SIZE = 70;
const STOP_MARK_SIZE = 34;

interface ShutterButtonProps {
  mode: MediaKind;
  isRecording: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton({
  mode,
  isRecording,
  disabled,
  onPress,
}: ShutterButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      accessibilityLabel={t(`capture.camera.shutter.${isRecording ? 'stop' : mode}`)}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.ring, disabled && styles.disabled]}
    >
      <View
        style={[styles.disc, mode === 'video' && styles.videoDisc, isRecording && styles.stopMark]}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: 3,
    borderColor: colors.onPhotoOverlay,
    borderRadius: RING_SIZE / 2,
  },
  disabled: { opacity: 0.4 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    backgroundColor: colors.onPhotoOverlay,
    borderRadius: DISC_SIZE / 2,
  },
  videoDisc: { backgroundColor: colors.mapMarker },
  stopMark: { width: STOP_MARK_SIZE, height: STOP_MARK_SIZE, borderRadius: radius.chip },
}));
