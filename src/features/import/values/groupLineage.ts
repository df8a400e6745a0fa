import type { LineageEntry } from '@/core/taxonomy/lineage';
import { foldText } from '@/core/text/foldText';

const ANIMALIA: LineageEntry = { name: 'Animalia', rank: 'kingdom' };

/** The informal groups of iNaturalist, Observation.org and ornitho. The first match wins. */
const GROUPS: [RegExp, ...LineageEntry[]][] = [
  [/^(animalia|reptiles and|fish|other arthropods|other invertebrates)/, ANIMALIA],
  [/^(aves|birds|vogel)/, ANIMALIA, { name: 'Aves', rank: 'class' }],
  [/^(mammal|saugetiere|fledermause)/, ANIMALIA, { name: 'Mammalia', rank: 'class' }],
  [/^reptil/, ANIMALIA, { name: 'Reptilia', rank: 'class' }],
  [/^amphibi/, ANIMALIA, { name: 'Amphibia', rank: 'class' }],
  [/^actinopterygii/, ANIMALIA, { name: 'Actinopterygii', rank: 'class' }],
  [
    /^(insect|butterfl|moths|dragonfl|locusts|bees|flies|beetles|bugs|libellen|tagfalter|nachtfalter|heuschrecken)/,
    ANIMALIA,
    { name: 'Insecta', rank: 'class' },
  ],
  [/^arachnida/, ANIMALIA, { name: 'Arachnida', rank: 'class' }],
  [/^mollus/, ANIMALIA, { name: 'Mollusca', rank: 'phylum' }],
  [/^(plant|orchideen)/, { name: 'Plantae', rank: 'kingdom' }],
  [/^fungi/, { name: 'Fungi', rank: 'kingdom' }],
  [/^protozoa/, { name: 'Protozoa', rank: 'kingdom' }],
  [/^chromista/, { name: 'Chromista', rank: 'kingdom' }],
];

/** Returns an empty lineage for an unknown group. */
export function getGroupLineage(groupName: string): LineageEntry[] {
  const key = foldText(groupName);
  const [, ...lineage] = GROUPS.find(([pattern]) => pattern.test(key)) ?? [];
  return lineage;
}
