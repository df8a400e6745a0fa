import type { LookupRequest } from '@/services/speciesLookup';

// Synthetic responses in the format of GBIF's match endpoint. The keys are not GBIF's own.

const EXACT_SPECIES = { matchType: 'EXACT', confidence: 98, status: 'ACCEPTED', rank: 'SPECIES' };
const EXACT_GENUS = { ...EXACT_SPECIES, rank: 'GENUS' };
const NO_MATCH = { matchType: 'NONE', confidence: 100 };

export const ROSALIA_ALPINA = {
  ...EXACT_SPECIES,
  usageKey: 1001,
  scientificName: 'Rosalia alpina (Linnaeus, 1758)',
  canonicalName: 'Rosalia alpina',
  kingdom: 'Animalia',
  phylum: 'Arthropoda',
  class: 'Insecta',
  order: 'Coleoptera',
  family: 'Cerambycidae',
  genus: 'Rosalia',
  species: 'Rosalia alpina',
  genusKey: 1000,
  speciesKey: 1001,
};

const VULPES_VULPES = {
  ...EXACT_SPECIES,
  usageKey: 2001,
  scientificName: 'Vulpes vulpes (Linnaeus, 1758)',
  canonicalName: 'Vulpes vulpes',
  kingdom: 'Animalia',
  phylum: 'Chordata',
  class: 'Mammalia',
  order: 'Carnivora',
  family: 'Canidae',
  genus: 'Vulpes',
  species: 'Vulpes vulpes',
  genusKey: 2000,
  speciesKey: 2001,
};

const RESPONSES = new Map<string, object>(
  Object.entries({
    'Rosalia alpina': ROSALIA_ALPINA,
    'Rosalia alpna': { ...ROSALIA_ALPINA, matchType: 'FUZZY', confidence: 93 },
    'Vulpes vulpes': VULPES_VULPES,
    'Vulpes imaginaria': {
      ...VULPES_VULPES,
      matchType: 'HIGHERRANK',
      rank: 'GENUS',
      usageKey: 2000,
      scientificName: 'Vulpes Frisch, 1775',
      canonicalName: 'Vulpes',
      species: undefined,
      speciesKey: undefined,
    },
    'Alopex lagopus': {
      ...VULPES_VULPES,
      status: 'SYNONYM',
      usageKey: 2003,
      acceptedUsageKey: 2002,
      scientificName: 'Alopex lagopus (Linnaeus, 1758)',
      canonicalName: 'Alopex lagopus',
      species: 'Vulpes lagopus',
      speciesKey: 2002,
    },
    Oenanthe: { ...NO_MATCH, note: 'Multiple equal matches for Oenanthe' },
    'Oenanthe in Animalia': {
      ...EXACT_GENUS,
      usageKey: 3000,
      scientificName: 'Oenanthe Vieillot, 1816',
      canonicalName: 'Oenanthe',
      kingdom: 'Animalia',
      phylum: 'Chordata',
      class: 'Aves',
      order: 'Passeriformes',
      family: 'Muscicapidae',
      genus: 'Oenanthe',
    },
    'Oenanthe in Plantae': {
      ...EXACT_GENUS,
      usageKey: 4000,
      scientificName: 'Oenanthe L.',
      canonicalName: 'Oenanthe',
      kingdom: 'Plantae',
      phylum: 'Tracheophyta',
      class: 'Magnoliopsida',
      order: 'Apiales',
      family: 'Apiaceae',
      genus: 'Oenanthe',
    },
  }),
);

export function getCannedResponseBody({ name, kingdom }: LookupRequest): string {
  return JSON.stringify(RESPONSES.get(kingdom ? `${name} in ${kingdom}` : name) ?? NO_MATCH);
}
