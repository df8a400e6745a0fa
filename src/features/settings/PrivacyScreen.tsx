import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import Images from 'lucide-react-native/icons/images';
import MapIcon from 'lucide-react-native/icons/map';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';

  return (
    <Screen>
      <ScreenHeader title={t('privacy.title')} onBack={router.back} />
      <ScrollBody contentContainerStyle={styles.content}>
        <AppText variant="headline" accessibilityRole="header">
          {t('privacy.headline')}
        </AppText>
        <AppText color="onSurfaceVariant">{t('privacy.introduction')}</AppText>

        <SectionLabel title={t('privacy.network')} />
        <ListGroup>
          <ListRow
            icon={MapIcon}
            title={t('privacy.tiles.title')}
            subtitle={t('privacy.tiles.text')}
          />
          <ListRow
            icon={Globe}
            title={t('privacy.lookup.title')}
            subtitle={t('privacy.lookup.text')}
          />
        </ListGroup>

        <SectionLabel title={t('privacy.sharing')} />
        <ListGroup>
          <ListRow
            icon={ExternalLink}
            title={t('privacy.openIn.title')}
            subtitle={t('privacy.openIn.text')}
          />
          <ListRow
            icon={Images}
            title={t('privacy.library.title')}
            subtitle={t('privacy.library.text')}
          />
          <ListRow
            icon={Share}
            title={t('privacy.files.title')}
            subtitle={t('privacy.files.text')}
          />
        </ListGroup>

        <SectionLabel title={t('privacy.device')} />
        <ListGroup>
          <ListRow
            icon={Cloud}
            title={t('privacy.deviceBackup.title')}
            subtitle={t(`privacy.deviceBackup.${platform}`)}
          />
        </ListGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
});
