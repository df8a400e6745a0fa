import type { LineageEntry } from '@/core/taxonomy/lineage';
import { foldText } from '@/core/text/foldText';

/** The informal groups of iNaturalist, Observation.org and ornitho: pattern, kingdom, class. */
const GROUPS: [RegExp, string, string?][] = [
  [/^(aves|birds|vogel)/, 'Animalia', 'Aves'],
  [/^(mammal|saugetiere|fledermause)/, 'Animalia', 'Mammalia'],
  [/^amphibi/, 'Animalia', 'Amphibia'],
  [
    /^(insect|butterfl|moths|dragonfl|locusts|bees|flies|beetles|bugs|libellen|tagfalter|nachtfalter|heuschrecken)/,
    'Animalia',
    'Insecta',
  ],
  [/^arachnida/, 'Animalia', 'Arachnida'],
  [
    /^(animalia|reptil|fish|actinopterygii|mollus|other arthropods|other invertebrates)/,
    'Animalia',
  ],
  [/^(plant|orchideen)/, 'Plantae'],
  [/^fungi/, 'Fungi'],
];

/** Returns an empty lineage for an unknown group. */
export function getGroupLineage(groupName: string): LineageEntry[] {
  const key = foldText(groupName);
  const [, kingdomName, className] = GROUPS.find(([pattern]) => pattern.test(key)) ?? [];
  const lineage: LineageEntry[] = [];
  if (kingdomName) lineage.push({ name: kingdomName, rank: 'kingdom' });
  if (className) lineage.push({ name: className, rank: 'class' });
  return lineage;
}
