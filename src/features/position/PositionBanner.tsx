import LocateOff from 'lucide-react-native/icons/locate-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import type { ButtonAction } from '@/components/Button';
import { useOpenSettingsAction } from '@/components/useOpenSettingsAction';
import { useTranslation } from '@/core/i18n/I18nProvider';

import type { PositionNotice } from './positionNotice';

interface PositionBannerProps {
  notice: PositionNotice;
  onRestartSearch?: () => void;
  onKeepAsDraft?: () => void;
}

export function PositionBanner({
  notice,
  onRestartSearch,
  onKeepAsDraft,
}: PositionBannerProps): ReactNode {
  const { t } = useTranslation();
  const openSettingsAction = useOpenSettingsAction();

  const actions: ButtonAction[] = [];
  // The app's settings page has no switch for the device's location services.
  if (notice === 'denied' || notice === 'approximate') {
    actions.push(openSettingsAction);
  }
  if (onRestartSearch) {
    const label = t(notice === 'expired' ? 'position.useCurrent' : 'position.locateAgain');
    actions.push({ label, onPress: onRestartSearch });
  }
  if (onKeepAsDraft) actions.push({ label: t('position.keepAsDraft'), onPress: onKeepAsDraft });

  return (
    <Banner
      icon={notice === 'poorFix' || notice === 'approximate' ? TriangleAlert : LocateOff}
      title={t(`position.notices.${notice}.title`)}
      message={t(`position.notices.${notice}.message`)}
      actions={actions}
    />
  );
}
