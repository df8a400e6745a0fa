import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import Split from 'lucide-react-native/icons/split';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Thumbnail } from '@/components/Thumbnail';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';

const ICONS = { noMatch: SearchX, homonym: Split, offline: WifiOff, unavailable: CloudAlert };

interface LookupNoticeProps {
  name: string;
  outcome: { kind: keyof typeof ICONS; higherTaxonName?: string };
}

/** Explains an outcome that is not a match. */
export function LookupNotice({ name, outcome }: LookupNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { kind, higherTaxonName } = outcome;
  const title = t(`lookup.${kind}.title`);
  useAnnouncement(title);

  return (
    <View style={styles.notice}>
      <Thumbnail uri={null} size={56} tone="primary" fallbackIcon={ICONS[kind]} />
      <AppText variant="headline" align="center" accessibilityRole="header">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center">
        {higherTaxonName
          ? t('lookup.higherRank', { name, groupName: higherTaxonName })
          : t(`lookup.${kind}.message`, { name })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
});
