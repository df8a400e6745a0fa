import { getObservationDisplayName } from '@/core/observation/displayName';

const taxon = {
  id: 'fox',
  name: 'Vulpes vulpes',
  rank: 'species',
  commonNames: { de: 'Rotfuchs' },
} as const;

test('the first common name of the observation comes first', () => {
  expect(getObservationDisplayName({ commonNames: ['Vixen', 'Fox'], taxon }, 'de')?.text).toBe(
    'Vixen',
  );
});

test('the common name of the taxon in the app language comes second', () => {
  expect(getObservationDisplayName({ commonNames: [], taxon }, 'de')?.text).toBe('Rotfuchs');
});

test('the scientific name comes last, in italics', () => {
  expect(getObservationDisplayName({ commonNames: [], taxon }, 'it')).toEqual({
    text: 'Vulpes vulpes',
    isItalic: true,
  });
});

test('an observation without names or taxon has no display name', () => {
  expect(getObservationDisplayName({ commonNames: [], taxon: null }, 'en')).toBeNull();
});
