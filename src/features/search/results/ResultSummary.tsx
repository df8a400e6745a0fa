import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SupportingText } from '@/components/SupportingText';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { createFilterParams } from '@/core/observation/filterParams';
import { sizes, spacing } from '@/core/theme/tokens';
import type { ObservationFilter } from '@/types/observation';

interface ResultSummaryProps extends PropsWithChildren {
  text: string;
  filter: ObservationFilter;
}

/** The counts above the results, followed by the actions in `children` and the export action. */
export function ResultSummary({ text, filter, children }: ResultSummaryProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(text);

  return (
    <View style={styles.summary}>
      <SupportingText>{text}</SupportingText>
      <View style={styles.actions}>
        {children}
        <Button
          variant="text"
          size="small"
          label={t('search.export.label')}
          accessibilityLabel={t('search.export.description')}
          onPress={() =>
            router.navigate({ pathname: '/export', params: createFilterParams(filter) })
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  actions: { flexDirection: 'row', gap: spacing.lg },
});
