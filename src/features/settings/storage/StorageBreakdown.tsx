import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SupportingText } from '@/components/SupportingText';
import { formatByteCount } from '@/core/i18n/formatByteCount';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useTheme } from '@/core/theme/ThemeProvider';
import { sizes, spacing } from '@/core/theme/tokens';
import { useTileCacheUsage } from '@/features/map/tiles/useTileCacheUsage';

import type { StorageUsage } from './useStorageUsage';

export function StorageBreakdown({ usage }: { usage: StorageUsage }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { byteCount: tileBytes = 0 } = useTileCacheUsage();
  const categories = [
    { label: t('storage.media'), byteCount: usage.mediaBytes, color: colors.primary },
    { label: t('storage.records'), byteCount: usage.databaseBytes, color: colors.outline },
    { label: t('storage.maps'), byteCount: tileBytes, color: colors.mapMarker },
  ];
  const totalBytes = usage.mediaBytes + usage.databaseBytes + tileBytes;

  return (
    <ListGroup>
      <View style={styles.summary}>
        <AppText variant="title">{formatByteCount(totalBytes, t)}</AppText>
        <SupportingText>
          {t('storage.available', { size: formatByteCount(usage.availableBytes, t) })}
        </SupportingText>
        <View style={styles.bar}>
          {categories
            .filter(({ byteCount }) => byteCount > 0)
            .map(({ label, byteCount, color }) => (
              <View
                key={label}
                style={[styles.segment, { flexGrow: byteCount, backgroundColor: color }]}
              />
            ))}
        </View>
      </View>
      {categories.map(({ label, byteCount, color }) => {
        const sizeText = formatByteCount(byteCount, t);
        return (
          <ListRow
            key={label}
            leading={<View style={[styles.swatch, { backgroundColor: color }]} />}
            title={label}
            value={sizeText}
            accessibilityLabel={`${label}, ${sizeText}`}
          />
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: sizes.listRowInset, paddingVertical: spacing.lg },
  bar: { flexDirection: 'row', gap: 2, height: spacing.lg, marginTop: spacing.lg },
  segment: { minWidth: spacing.xs, borderRadius: spacing.xs },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: spacing.xs },
});
