import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { SupportingText } from '@/components/SupportingText';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';

import type { ImportSource } from './importStep';
import { StepIntroduction } from './StepIntroduction';
import type { ImportPreview } from '../previewImport';

interface PreviewSummaryProps {
  source: ImportSource;
  preview: ImportPreview;
}

export function PreviewSummary({
  source,
  preview: { plan, skippedRows },
}: PreviewSummaryProps): ReactNode {
  const { t, formatNumber } = useTranslation();
  const sightingCount = plan.rows.sightings.length;
  const formatName = source.table.format?.name ?? t('importRecords.ownSheet');
  // On Android, the picker can give a document id such as `msf:1042` instead of a name.
  const hasFileName = source.fileName.includes('.');
  const counts = (
    [
      { key: 'skipped', count: skippedRows.length },
      { key: 'duplicates', count: plan.duplicateCount },
      { key: 'species', count: plan.speciesCount },
      { key: 'observations', count: plan.rows.observations.length },
      { key: 'unidentified', count: plan.unidentifiedCount },
      { key: 'taxa', count: plan.rows.taxa.length },
      { key: 'unplaced', count: plan.unplacedNameCount },
    ] as const
  ).filter(({ count }) => count > 0);

  return (
    <View style={styles.summary}>
      <StepIntroduction
        title={
          sightingCount > 0
            ? t('importRecords.preview.title', { count: sightingCount })
            : t('importRecords.preview.emptyTitle')
        }
        message={hasFileName ? `${formatName} · ${source.fileName}` : formatName}
      />
      {plan.obscuredCount > 0 && (
        <Banner message={t('importRecords.preview.obscured', { count: plan.obscuredCount })} />
      )}
      {counts.length > 0 && (
        <ListGroup>
          {counts.map(({ key, count }) => (
            <ListRow
              key={key}
              title={t(`importRecords.counts.${key}`)}
              accessory={<AppText variant="bodyStrong">{formatNumber(count)}</AppText>}
              accessibilityLabel={`${t(`importRecords.counts.${key}`)}: ${count}`}
            />
          ))}
        </ListGroup>
      )}
      {sightingCount > 0 && (
        <Banner tone="info" icon={ImageOff} message={t('importRecords.preview.noMedia')} />
      )}
      {skippedRows.length > 0 && (
        <View>
          <SectionLabel title={t('importRecords.preview.skipped', { count: skippedRows.length })} />
          <SupportingText>{t('importRecords.preview.skippedHint')}</SupportingText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingBottom: spacing.md },
});
