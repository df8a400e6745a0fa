import MicOff from 'lucide-react-native/icons/mic-off';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { useOpenSettingsAction } from '@/components/useOpenSettingsAction';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { MAX_VIDEO_SECONDS } from '@/core/media/limits';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius, spacing } from '@/core/theme/tokens';

const TICK_INTERVAL_MS = 250;

interface VideoStatusProps {
  isRecording: boolean;
  isMuted: boolean;
}

export function VideoStatus({ isRecording, isMuted }: VideoStatusProps): ReactNode {
  const { t } = useTranslation();
  const openSettingsAction = useOpenSettingsAction();
  if (isRecording) return <RecordingTimer />;
  if (!isMuted) return null;

  return (
    <Banner icon={MicOff} message={t('capture.denied.microphone')} actions={[openSettingsAction]} />
  );
}

function RecordingTimer(): ReactNode {
  const styles = useStyles();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const startedAt = Date.now();
    const interval = setInterval(
      () => setElapsedSeconds(Math.floor((Date.now() - startedAt) / 1000)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, []);

  return (
    <View style={styles.timer}>
      <AppText variant="mono" color="onMapMarker" role="timer">
        {formatDuration(Math.min(elapsedSeconds, MAX_VIDEO_SECONDS))} /{' '}
        {formatDuration(MAX_VIDEO_SECONDS)}
      </AppText>
    </View>
  );
}

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

const useStyles = createThemedStyles((colors) => ({
  timer: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.mapMarker,
    borderRadius: radius.chip,
  },
}));
