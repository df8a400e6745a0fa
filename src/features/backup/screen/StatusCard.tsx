import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SupportingText } from '@/components/SupportingText';
import type { Translate } from '@/core/i18n/createTranslator';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius, spacing } from '@/core/theme/tokens';
import type { BackupStatus } from '@/db/backup/backupStatus';

import { useBackupFormatter } from '../useBackupFormatter';

export function StatusCard({ status }: { status: BackupStatus }): ReactNode {
  const { t } = useTranslation();
  const { formatLastBackup } = useBackupFormatter();
  const styles = useStyles();
  const { lastBackupAt, newerSightingCount, newerMediaCount } = status;
  const isCurrent = lastBackupAt !== null && newerSightingCount + newerMediaCount === 0;

  return (
    <Card padded style={styles.card}>
      <View style={[styles.iconTile, isCurrent && styles.currentIconTile]}>
        <Icon
          icon={isCurrent ? ShieldCheck : ShieldAlert}
          size={24}
          color={isCurrent ? 'primary' : 'warning'}
        />
      </View>
      <View style={styles.text}>
        <AppText variant="section" accessibilityRole="header">
          {lastBackupAt === null ? t('backup.status.never') : formatLastBackup(lastBackupAt)}
        </AppText>
        {listStatusLines(status, t).map((line) => (
          <SupportingText key={line}>{line}</SupportingText>
        ))}
      </View>
    </Card>
  );
}

function listStatusLines(
  { lastBackupAt, newerSightingCount, newerMediaCount }: BackupStatus,
  t: Translate,
): string[] {
  if (lastBackupAt === null) return [t('backup.status.onlyCopy')];
  const sightingLine =
    newerSightingCount > 0
      ? t('backup.status.newerSightings', { count: newerSightingCount })
      : t('backup.status.current');
  return newerMediaCount > 0
    ? [sightingLine, t('backup.status.newerMedia', { count: newerMediaCount })]
    : [sightingLine];
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconTile: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.warningContainer,
  },
  currentIconTile: { backgroundColor: colors.primaryContainer },
  text: { flex: 1 },
}));
