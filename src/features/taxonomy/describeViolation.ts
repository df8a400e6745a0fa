import type { Translate } from '@/core/i18n/createTranslator';
import type { TreeViolation } from '@/core/taxonomy/treeRules';

export function describeViolation(violation: TreeViolation, t: Translate): string {
  const { name, rank } = violation.taxon;
  switch (violation.kind) {
    case 'rankInversion':
      return t('taxonomy.violation.rankInversion', {
        name,
        rank: t(`taxonomy.inlineRank.${rank}`),
        ancestorName: violation.ancestor.name,
        ancestorRank: t(`taxonomy.inlineRank.${violation.ancestor.rank}`),
      });
    case 'duplicateName':
      return t('taxonomy.violation.duplicateName', { name: violation.sibling.name });
    default:
      return t(`taxonomy.violation.${violation.kind}`, { name });
  }
}
