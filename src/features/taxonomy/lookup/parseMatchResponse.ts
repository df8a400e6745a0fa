import * as v from 'valibot';

import type { LineageEntry } from '@/core/taxonomy/lineage';
import { createNameKey } from '@/core/text/nameKey';
import { RANKS } from '@/types/taxon';

const MIN_CONFIDENCE = 80;
const HOMONYM_NOTE = 'Multiple equal matches';
const LINEAGE_RANKS = RANKS.filter((rank) => rank !== 'other');

const optionalText = v.nullish(v.pipe(v.string(), v.trim()), '');
const optionalKey = v.nullish(v.pipe(v.number(), v.transform(String)));

const responseSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    confidence: v.number(),
    matchType: optionalText,
    note: optionalText,
    status: optionalText,
    rank: optionalText,
    scientificName: optionalText,
    canonicalName: optionalText,
    usageKey: optionalKey,
    acceptedUsageKey: optionalKey,
    ...v.entriesFromList(LINEAGE_RANKS, optionalText),
    ...v.entriesFromList(
      LINEAGE_RANKS.map((rank) => `${rank}Key` as const),
      optionalKey,
    ),
  }),
);

type MatchResponse = v.InferOutput<typeof responseSchema>;

export interface LookupMatch {
  kind: 'match';
  /** How the last entry of `lineage` relates to the requested name. */
  relation: 'exact' | 'fuzzy' | 'synonym' | 'infraspecific';
  /** The name that GBIF matched. For a synonym or a subspecies, it is not in `lineage`. */
  matchedName: string;
  /** Of the last entry of `lineage`; empty when unknown. */
  authorship: string;
  lineage: LineageEntry[];
}

export type MatchResult =
  LookupMatch | { kind: 'homonym' } | { kind: 'noMatch'; higherTaxonName?: string };

/** Returns null when `body` is not a match response, such as a captive portal's page. */
export function parseMatchResponse(body: string, requestedName: string): MatchResult | null {
  const result = v.safeParse(responseSchema, body);
  if (!result.success) return null;
  const response = result.output;

  // `matchType` decides first: GBIF reports NONE and HIGHERRANK with a high confidence.
  if (response.matchType === 'NONE' && response.note.startsWith(HOMONYM_NOTE)) {
    return { kind: 'homonym' };
  }
  if (response.matchType === 'HIGHERRANK') {
    return { kind: 'noMatch', higherTaxonName: response.canonicalName };
  }

  const match = buildMatch(response);
  const acceptedName = match.lineage.at(-1)?.name;
  if (!acceptedName || !response.usageKey || response.confidence < MIN_CONFIDENCE) {
    return { kind: 'noMatch' };
  }
  const isMatch =
    response.matchType === ''
      ? createNameKey(acceptedName) === createNameKey(requestedName)
      : ['EXACT', 'FUZZY'].includes(response.matchType);
  return isMatch ? match : { kind: 'noMatch' };
}

function buildMatch(response: MatchResponse): LookupMatch {
  const { canonicalName, scientificName } = response;
  const relation = getRelation(response);
  const isAcceptedName = relation === 'exact' || relation === 'fuzzy';
  const matchedRank = response.rank.toLowerCase();
  const acceptedKey = relation === 'synonym' ? response.acceptedUsageKey : response.usageKey;

  const lineage = LINEAGE_RANKS.filter((rank) => response[rank] !== '').map(
    (rank): LineageEntry => ({
      name: response[rank],
      rank,
      externalKey: response[`${rank}Key`] ?? (rank === matchedRank ? acceptedKey : null),
    }),
  );
  // Ranks such as subfamily have no lineage field.
  if (isAcceptedName && canonicalName && lineage.at(-1)?.rank !== matchedRank) {
    lineage.push({ name: canonicalName, rank: 'other', externalKey: acceptedKey });
  }

  const namePrefix = `${lineage.at(-1)?.name} `;
  const hasAuthorship = isAcceptedName && scientificName.startsWith(namePrefix);
  const authorship = hasAuthorship ? scientificName.slice(namePrefix.length) : '';
  return { kind: 'match', relation, matchedName: canonicalName, authorship, lineage };
}

function getRelation({ status, rank, species, matchType }: MatchResponse): LookupMatch['relation'] {
  if (status.endsWith('SYNONYM') || status === 'MISAPPLIED') return 'synonym';
  if (species !== '' && rank !== 'SPECIES') return 'infraspecific';
  return matchType === 'FUZZY' ? 'fuzzy' : 'exact';
}
