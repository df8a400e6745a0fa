export const FOX = {
  taxonName: 'Vulpes vulpes',
  sightings: [{ observedAt: '2026-06-14T06:30:00' }, { observedAt: '2025-03-04T08:00:00' }],
};
const KITE = { taxonName: 'Milvus milvus', sightings: [{ observedAt: '2026-06-08T12:00:00' }] };
const BUZZARD = { taxonName: 'Buteo buteo', sightings: [{ observedAt: '2026-03-31T23:30:00' }] };
export const CATERPILLAR = {
  commonNames: ['Green caterpillar'],
  sightings: [{ observedAt: '2024-07-01' }],
};

export const NOTEBOOK = [FOX, KITE, BUZZARD, CATERPILLAR];
