import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { getTaxonDisplayName } from '@/core/observation/displayName';
import { sizes, spacing } from '@/core/theme/tokens';
import type { TaxonSummary } from '@/types/taxon';

const LINK_PADDING = 2;

interface TaxonBreadcrumbProps {
  /** Adds a link in front of `ancestors`. */
  rootLabel?: string;
  ancestors: readonly TaxonSummary[];
  /** `taxonId` is null for `rootLabel`. */
  onSelect: (taxonId: string | null) => void;
}

/** One scrolling line that starts at its end, where the nearest ancestors are. */
export function TaxonBreadcrumb({
  rootLabel,
  ancestors,
  onSelect,
}: TaxonBreadcrumbProps): ReactNode {
  const { language } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const links = [
    ...(rootLabel ? [{ taxonId: null, text: rootLabel, isItalic: false }] : []),
    ...ancestors.map((taxon) => ({ taxonId: taxon.id, ...getTaxonDisplayName(taxon, language) })),
  ];

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {links.map(({ taxonId, text, isItalic }, index) => (
        <Fragment key={taxonId}>
          {index > 0 && <Icon icon={ChevronRight} size={14} color="onSurfaceVariant" />}
          <Touchable role="link" onPress={() => onSelect(taxonId)} style={styles.link}>
            <AppText variant="label" color="primary" scientific={isItalic}>
              {text}
            </AppText>
          </Touchable>
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { alignItems: 'center', paddingHorizontal: spacing.lg - LINK_PADDING },
  link: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: LINK_PADDING },
});
