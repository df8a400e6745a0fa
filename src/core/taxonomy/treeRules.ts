import { type Rank, RANKS, type TaxonSummary } from '@/types/taxon';

export type TreeViolation =
  | { kind: 'cycle'; taxon: TaxonSummary }
  | { kind: 'rankInversion'; taxon: TaxonSummary; ancestor: TaxonSummary }
  | { kind: 'duplicateName'; taxon: TaxonSummary; sibling: TaxonSummary }
  | { kind: 'rootNotEmpty'; taxon: TaxonSummary };

export class TreeRuleError extends Error {
  readonly violation: TreeViolation;

  constructor(violation: TreeViolation) {
    super(`Taxon "${violation.taxon.name}" violates the tree rule ${violation.kind}.`);
    this.name = 'TreeRuleError';
    this.violation = violation;
  }
}

/** The part of a valid tree that decides whether a taxon is allowed under a parent. */
interface TaxonNeighbors {
  /** The path from the root to the parent. */
  ancestors: readonly TaxonSummary[];
  /** The first ranked taxon of each branch below the taxon. No deeper taxon can outrank these. */
  rankedDescendants: readonly TaxonSummary[];
  /** The child of the parent that has the taxon's name. */
  sameNameChild: TaxonSummary | null;
}

export function findTreeViolation(
  taxon: TaxonSummary,
  { ancestors, rankedDescendants, sameNameChild }: TaxonNeighbors,
): TreeViolation | null {
  if (ancestors.some((ancestor) => ancestor.id === taxon.id)) return { kind: 'cycle', taxon };

  const rankInversion =
    findRankInversion(ancestors, [taxon]) ??
    findRankInversion([...ancestors, taxon], rankedDescendants);
  if (rankInversion) return rankInversion;

  if (sameNameChild && sameNameChild.id !== taxon.id) {
    return { kind: 'duplicateName', taxon, sibling: sameNameChild };
  }
  return null;
}

/** Compares `descendants` with the last ranked taxon of `path`. Equal ranks may nest. */
export function findRankInversion(
  path: readonly TaxonSummary[],
  descendants: readonly TaxonSummary[],
): TreeViolation | null {
  const ancestor = path.findLast(isRanked);
  if (!ancestor) return null;
  const taxon = descendants.find(
    (descendant) =>
      isRanked(descendant) && RANKS.indexOf(descendant.rank) < RANKS.indexOf(ancestor.rank),
  );
  return taxon ? { kind: 'rankInversion', taxon, ancestor } : null;
}

export function isRanked({ rank }: { rank: Rank }): boolean {
  return rank !== 'other';
}

export function suggestChildRank(parentRank: Rank): Rank {
  return RANKS[RANKS.indexOf(parentRank) + 1] ?? 'other';
}
