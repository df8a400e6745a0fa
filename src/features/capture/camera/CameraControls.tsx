import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { useToastClearance } from '@/components/overlay/useToastClearance';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { sizes, spacing } from '@/core/theme/tokens';
import { type DraftSession, getMediaCount } from '@/features/observation/draft/draftSession';
import { MEDIA_KINDS, type MediaKind } from '@/types/media';

import { LastShot } from './LastShot';
import { ShutterButton } from './ShutterButton';

/** The zoom buttons and the chips, which the previous save's toast must not cover. */
const VIEWFINDER_FOOTER_HEIGHT = sizes.primaryAction + sizes.chip + spacing.md;

interface CameraControlsProps {
  session: DraftSession;
  mode: MediaKind;
  isLandscape: boolean;
  isReady: boolean;
  isRecording: boolean;
  nextLabel: string;
  onChangeMode: (mode: MediaKind) => void;
  onPressShutter: () => void;
  onNext: () => void;
}

export function CameraControls({
  session,
  mode,
  isLandscape,
  isReady,
  isRecording,
  nextLabel,
  onChangeMode,
  onPressShutter,
  onNext,
}: CameraControlsProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const shotCount = useStore(session.store, getMediaCount);
  const lastItem = useStore(session.store, ({ draft }) => draft.media.at(-1));
  const [size, setSize] = useState({ width: 0, height: 0 });
  useToastClearance({
    bottom: insets.bottom + VIEWFINDER_FOOTER_HEIGHT + (isLandscape ? 0 : size.height),
    right: isLandscape ? size.width : 0,
  });

  return (
    <View style={styles.controls} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <View aria-hidden={isRecording} style={isRecording && styles.hidden}>
        <SegmentedControl
          compact
          accessibilityLabel={t('capture.camera.mode')}
          options={MEDIA_KINDS.map((value) => ({ value, label: t(`capture.camera.${value}`) }))}
          value={mode}
          onChange={onChangeMode}
        />
      </View>
      <View style={isLandscape ? styles.column : styles.row}>
        <View style={styles.slot}>
          {shotCount > 0 && !isRecording && (
            <LastShot item={lastItem} count={shotCount} onPress={onNext} />
          )}
        </View>
        <ShutterButton
          mode={mode}
          isRecording={isRecording}
          disabled={!isReady}
          onPress={onPressShutter}
        />
        <View style={[styles.slot, styles.endSlot]}>
          <Button label={nextLabel} disabled={shotCount === 0} onPress={onNext} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  hidden: { opacity: 0 },
  row: { flexDirection: 'row', alignItems: 'center', width: '100%', maxWidth: 420 },
  column: { flex: 1, flexDirection: 'column-reverse', alignItems: 'center' },
  slot: { flex: 1, alignItems: 'flex-start', justifyContent: 'center' },
  endSlot: { alignItems: 'flex-end' },
});
