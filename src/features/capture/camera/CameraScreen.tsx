import { router, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useOpenSettingsAction } from '@/components/useOpenSettingsAction';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { ThemeProvider } from '@/core/theme/ThemeProvider';
import { useServices } from '@/services/useServices';

import { CameraContent } from './CameraContent';
import { useRequestedAccess } from './useRequestedAccess';

export function CameraScreen(): ReactNode {
  const { t } = useTranslation();
  const { camera } = useServices();
  const openSettingsAction = useOpenSettingsAction();
  const { draftId, mode } = useLocalSearchParams<{ draftId?: string; mode?: string }>();
  const access = useRequestedAccess(camera.permission, true);

  return (
    <ThemeProvider colorScheme="dark">
      <StatusBar style="light" />
      <Screen edges={['top', 'right', 'bottom', 'left']}>
        {access === 'granted' ? (
          <CameraContent draftId={draftId} initialMode={mode === 'video' ? 'video' : 'photo'} />
        ) : (
          <ScreenHeader onClose={router.back} />
        )}
        {access === 'denied' && (
          <EmptyState
            icon={CameraOff}
            title={t('capture.camera.deniedTitle')}
            message={t('capture.denied.camera')}
            action={openSettingsAction}
          />
        )}
      </Screen>
    </ThemeProvider>
  );
}
