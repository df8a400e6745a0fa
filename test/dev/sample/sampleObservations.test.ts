import { createStarterTaxa } from '@/db/starter/createStarterTaxa';
import { SAMPLE_OBSERVATIONS } from '@dev/sample/sampleObservations';

describe('SAMPLE_OBSERVATIONS', () => {
  test('references only species of the starter tree', () => {
    const starterNames = new Set(createStarterTaxa().map((taxon) => taxon.name));
    const speciesNames = SAMPLE_OBSERVATIONS.flatMap(({ species }) => species ?? []);

    expect(speciesNames.filter((name) => !starterNames.has(name))).toEqual([]);
  });
});
