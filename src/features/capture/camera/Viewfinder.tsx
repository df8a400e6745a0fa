import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ErrorState } from '@/components/ErrorState';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import type { CameraViewProps } from '@/services/camera';
import { useServices } from '@/services/useServices';

import { clampZoom, ZOOM_STEP } from './zoom';
import { ZoomButtons } from './ZoomButtons';

/** iOS crops a photo to its preview, so the preview has the shape of the sensor. */
const SENSOR_ASPECT_RATIO = 4 / 3;
/** On a short screen, the chips extend beyond the narrow preview. */
const MIN_OVERLAY_WIDTH = 440;

export type ViewfinderStatus = 'starting' | 'ready' | 'failed';

interface ViewfinderProps {
  /** Null while the camera must not start. */
  cameraProps: Pick<CameraViewProps, 'ref' | 'mode' | 'flash' | 'isMuted'> | null;
  isLandscape: boolean;
  status: ViewfinderStatus;
  onChangeStatus: (status: ViewfinderStatus) => void;
  /** Drawn over the top edge. */
  header: ReactNode;
  /** Drawn over the bottom edge, below the zoom buttons. */
  children: ReactNode;
}

export function Viewfinder({
  cameraProps,
  isLandscape,
  status,
  onChangeStatus,
  header,
  children,
}: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { camera } = useServices();
  const isFocused = useIsFocused();
  const [zoom, setZoom] = useState(0);
  const [bounds, setBounds] = useState({ width: 0, height: 0 });
  const aspectRatio = isLandscape ? SENSOR_ASPECT_RATIO : 1 / SENSOR_ASPECT_RATIO;
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      setZoom((current) => clampZoom(current + Math.log2(scaleChange) * ZOOM_STEP)),
    );

  if (status === 'failed') {
    return (
      <ErrorState
        title={t('capture.camera.unavailableTitle')}
        message={t('capture.camera.unavailableMessage')}
        onRetry={() => onChangeStatus('starting')}
      />
    );
  }

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}>
      <View style={[styles.frame, { minWidth: Math.min(bounds.width, MIN_OVERLAY_WIDTH) }]}>
        <GestureDetector gesture={pinchGesture}>
          <View collapsable={false} style={[styles.preview, { width, aspectRatio }]}>
            {isFocused && cameraProps && (
              <camera.View
                {...cameraProps}
                zoom={zoom}
                onReady={() => onChangeStatus('ready')}
                onError={() => onChangeStatus('failed')}
              />
            )}
          </View>
        </GestureDetector>
        <View style={[styles.overlay, styles.header]}>{header}</View>
        <View style={[styles.overlay, styles.footer]}>
          <ZoomButtons zoom={zoom} onChange={setZoom} />
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  frame: { alignItems: 'center' },
  preview: { overflow: 'hidden', backgroundColor: 'black' },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  header: { top: spacing.md },
  footer: { bottom: spacing.sm },
});
