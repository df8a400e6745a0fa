import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius } from '@/core/theme/tokens';

import { clampZoom, MAX_ZOOM, ZOOM_STEP } from './zoom';

interface ZoomButtonsProps {
  zoom: number;
  onChange: (zoom: number) => void;
}

export function ZoomButtons({ zoom, onChange }: ZoomButtonsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.group}>
      <IconButton
        icon={ZoomOut}
        size="large"
        color="onPhotoOverlay"
        accessibilityLabel={t('capture.camera.zoomOut')}
        disabled={zoom === 0}
        onPress={() => onChange(clampZoom(zoom - ZOOM_STEP))}
      />
      <IconButton
        icon={ZoomIn}
        size="large"
        color="onPhotoOverlay"
        accessibilityLabel={t('capture.camera.zoomIn')}
        disabled={zoom === MAX_ZOOM}
        onPress={() => onChange(clampZoom(zoom + ZOOM_STEP))}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    alignSelf: 'center',
    backgroundColor: colors.photoOverlay,
    borderRadius: radius.control,
  },
}));
