export type SpeciesLookup = object;
