import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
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
        <AppText variant="secondary" color="onSurfaceVariant">
          {relationLabel}
        </AppText>
        <AppText variant="title" accessibilityRole="header" scientific={isItalicRank(rank)}>
          {name}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {match.authorship
            ? `${match.authorship} · ${t(`taxonomy.inlineRank.${rank}`)}`
            : t(`taxonomy.rank.${rank}`)}
        </AppText>
      </View>
      <LineageTable plan={plan} />
      <AppText variant="secondary" color="onSurfaceVariant">
        {count > 0
          ? t('lookup.newEntryCount', { count })
          : t('lookup.alreadyInTree', { name: plan.taxon.name })}
      </AppText>
    </>
  );
}
