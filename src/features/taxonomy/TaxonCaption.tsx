import type { ReactNode } from 'react';

import { HighlightedText } from '@/components/HighlightedText';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { getTaxonDisplayName, isItalicRank } from '@/core/observation/displayName';
import type { TaxonSummary } from '@/types/taxon';

interface TaxonCaptionProps {
  taxon: TaxonSummary;
  /** Highlighted in the scientific name. */
  query?: string;
  showRank?: boolean;
}

/** Inline text below a display name: the scientific name, or the rank if that would repeat it. */
export function TaxonCaption({ taxon, query = '', showRank }: TaxonCaptionProps): ReactNode {
  const { t, language } = useTranslation();
  if (getTaxonDisplayName(taxon, language).text === taxon.name) {
    return t(`taxonomy.rank.${taxon.rank}`);
  }

  return (
    <>
      <HighlightedText text={taxon.name} query={query} scientific={isItalicRank(taxon.rank)} />
      {showRank && ` · ${t(`taxonomy.inlineRank.${taxon.rank}`)}`}
    </>
  );
}
