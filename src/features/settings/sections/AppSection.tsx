import { router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useServices } from '@/services/useServices';

export function AppSection(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();

  return (
    <>
      <SectionLabel title={t('settings.sections.app')} />
      <ListGroup>
        <ListRow
          icon={HardDrive}
          title={t('storage.title')}
          showChevron
          onPress={() => router.navigate('/storage')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          showChevron
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow
          icon={Info}
          title={t('about.title')}
          value={appVersion}
          showChevron
          onPress={() => router.navigate('/about')}
        />
      </ListGroup>
    </>
  );
}
