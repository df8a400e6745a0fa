import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SupportingText } from '@/components/SupportingText';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { isItalicRank } from '@/core/observation/displayName';
import type { LineagePlan } from '@/db/taxa/lineages';

import { LineageTable } from './LineageTable';
import type { LookupMatch } from './parseMatchResponse';

interface MatchSummaryProps {
  match: LookupMatch;
  plan: LineagePlan;
}

export function MatchSummary({ match, plan }: MatchSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { name, rank } = match.lineage.at(-1) ?? plan.taxon;
  const count = plan.createdTaxa.length;
  const relationLabel = t(`lookup.relation.${match.relation}`, { name: match.matchedName });
  useAnnouncement(`${relationLabel}: ${name}`);

  return (
    <>
      <View>
        <SupportingText>{relationLabel}</SupportingText>
        <AppText variant="title" accessibilityRole="header" scientific={isItalicRank(rank)}>
          {name}
        </AppText>
        <SupportingText>
          {match.authorship
            ? `${match.authorship} · ${t(`taxonomy.inlineRank.${rank}`)}`
            : t(`taxonomy.rank.${rank}`)}
        </SupportingText>
      </View>
      <LineageTable plan={plan} />
      <SupportingText>
        {count > 0
          ? t('lookup.newEntryCount', { count })
          : t('lookup.alreadyInTree', { name: plan.taxon.name })}
      </SupportingText>
    </>
  );
}
