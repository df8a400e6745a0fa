import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { FormColumn } from '@/components/layout/FormColumn';
import { ListGroupItem } from '@/components/ListGroupItem';
import { ListRow } from '@/components/ListRow';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';

import type { ImportPreview } from '../previewImport';
import type { ImportSource } from './importStep';
import { PreviewSummary } from './PreviewSummary';
import type { SkippedRow } from '../rows/importRecord';

const MAX_VALUE_LENGTH = 80;

interface PreviewStepProps {
  source: ImportSource;
  preview: ImportPreview;
  onImport: () => void;
  onBack: () => void;
}

export function PreviewStep({ source, preview, onImport, onBack }: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { plan, skippedRows } = preview;
  const sightingCount = plan.rows.sightings.length;

  return (
    <>
      <FormColumn style={styles.column}>
        <FlashList
          data={skippedRows}
          keyExtractor={({ line }) => String(line)}
          ListHeaderComponent={<PreviewSummary source={source} preview={preview} />}
          renderItem={({ item, index }) => (
            <ListGroupItem index={index} count={skippedRows.length}>
              <SkippedRowItem row={item} />
            </ListGroupItem>
          )}
          contentContainerStyle={styles.content}
        />
      </FormColumn>
      <BottomBar>
        {sightingCount > 0 ? (
          <Button
            label={t('importRecords.preview.action', { count: sightingCount })}
            onPress={onImport}
          />
        ) : (
          <Button
            label={t('importRecords.preview.goBack')}
            variant="outline"
            size="large"
            onPress={onBack}
          />
        )}
      </BottomBar>
    </>
  );
}

function SkippedRowItem({ row: { line, reason, value } }: { row: SkippedRow }): ReactNode {
  const { t } = useTranslation();

  return (
    <ListRow
      title={t(`importRecords.skipReasons.${reason}`)}
      value={t('importRecords.preview.line', { line })}
    >
      {value !== undefined && (
        <AppText variant="monoSmall" color="onSurfaceVariant" numberOfLines={2}>
          {value.slice(0, MAX_VALUE_LENGTH)}
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
