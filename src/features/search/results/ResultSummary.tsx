import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { SupportingText } from '@/components/SupportingText';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { createFilterParams } from '@/core/observation/filterParams';
import { preventLineBreaks } from '@/core/text/whitespace';
import { sizes, spacing } from '@/core/theme/tokens';
import type { ObservationFilter } from '@/types/observation';

/** Below this width, the actions wrap below the text. */
const MIN_TEXT_WIDTH = 120;

interface ResultSummaryProps extends PropsWithChildren {
  text: string;
  filter: ObservationFilter;
}

/** The counts above the results, followed by the actions in `children` and the export action. */
export function ResultSummary({ text, filter, children }: ResultSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  useAnnouncement(text);

  return (
    <View style={styles.summary}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <SupportingText>{text.split(' · ').map(preventLineBreaks).join(' · ')}</SupportingText>
      </View>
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
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  text: { flexGrow: 1 },
  actions: { flexDirection: 'row', gap: spacing.lg },
});
