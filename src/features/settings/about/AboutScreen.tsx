import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DryasMark } from '@/components/DryasMark';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { SupportingText } from '@/components/SupportingText';
import { useOpenUrl } from '@/components/useOpenUrl';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import { useServices } from '@/services/useServices';

import { type Credit, DATA_CREDITS, SOFTWARE_CREDITS } from './credits';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();

  return (
    <Screen>
      <ScreenHeader title={t('about.title')} onBack={router.back} />
      <ScrollBody>
        <View style={styles.header}>
          <DryasMark variant="tile" size={80} />
          <AppText variant="title" accessibilityRole="header">
            Dryas
          </AppText>
          <AppText align="center">{t('about.tagline')}</AppText>
          <SupportingText>{t('about.version', { version: appVersion })}</SupportingText>
        </View>
        <SectionLabel title={t('about.starterTree')} />
        <Card padded>
          <AppText variant="secondary">{t('about.starterTreeText')}</AppText>
        </Card>
        <SectionLabel title={t('about.data')} />
        <CreditList credits={DATA_CREDITS} />
        <SectionLabel title={t('about.software')} />
        <CreditList credits={SOFTWARE_CREDITS} />
      </ScrollBody>
    </Screen>
  );
}

function CreditList({ credits }: { credits: readonly Credit[] }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <ListGroup>
      {credits.map(({ name, usageKey, license, url }) => (
        <ListRow
          key={name}
          role="link"
          title={name}
          subtitle={license ? `${t(usageKey)} · ${license}` : t(usageKey)}
          accessory={<Icon icon={ExternalLink} size={18} color="onSurfaceVariant" />}
          onPress={() => openUrl(url)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
