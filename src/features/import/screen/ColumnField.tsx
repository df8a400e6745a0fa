import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SelectField } from '@/components/form/SelectField';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { collapseWhitespace } from '@/core/text/whitespace';
import { sizes, spacing } from '@/core/theme/tokens';

import type { ColumnSamples } from '../table/suggestMapping';

const NO_COLUMN = '';
const SHOWN_SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 60;

interface ColumnFieldProps {
  label: string;
  samples: ColumnSamples;
  columnName: string | undefined;
  onChange: (columnName: string | undefined) => void;
}

/** A row that selects a column and shows its first values. */
export function ColumnField({
  label,
  samples,
  columnName = NO_COLUMN,
  onChange,
}: ColumnFieldProps): ReactNode {
  const { t } = useTranslation();
  const options = [
    { value: NO_COLUMN, label: t('importRecords.mapping.noColumn') },
    ...Array.from(samples.keys(), (name) => ({ value: name, label: name })),
  ];
  const sampleText = samples
    .get(columnName)
    ?.slice(0, SHOWN_SAMPLE_COUNT)
    .map((value) => collapseWhitespace(value.slice(0, MAX_SAMPLE_LENGTH)))
    .join('  ·  ');

  return (
    <View>
      <SelectField
        variant="row"
        label={label}
        options={options}
        value={columnName}
        onChange={(value) => onChange(value === NO_COLUMN ? undefined : value)}
      />
      {sampleText !== undefined && (
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
          style={styles.samples}
        >
          {sampleText || t('importRecords.mapping.emptyColumn')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  samples: {
    marginTop: -spacing.sm,
    paddingHorizontal: sizes.listRowInset,
    paddingBottom: spacing.md,
  },
});
