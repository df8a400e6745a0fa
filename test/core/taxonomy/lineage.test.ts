import { inferLineage, suggestRank } from '@/core/taxonomy/lineage';

describe('inferLineage', () => {
  test.each([
    ['Vulpes vulpes', 'genus Vulpes, species Vulpes vulpes'],
    ['  Vulpes \u00a0vulpes ', 'genus Vulpes, species Vulpes vulpes'],
    ['Cirsium arvense (L.) Scop.', 'genus Cirsium, species Cirsium arvense'],
    ['Sorex alpinus Schinz, 1837', 'genus Sorex, species Sorex alpinus'],
    ['Helix alba de Blainville', 'genus Helix, species Helix alba'],
    ['Polygonia c-album', 'genus Polygonia, species Polygonia c-album'],
    ['Mentha × piperita', 'genus Mentha, species Mentha × piperita'],
    ['Larus sp.', 'genus Larus'],
    ['Anatidae sp.', 'other Anatidae'],
    ['Parus major major', 'genus Parus, species Parus major, other Parus major major'],
    ['Aves', 'other Aves'],
    ['Larus fuscus/marinus', 'other Larus fuscus/marinus'],
    ['Anas acuta x Anas crecca', 'other Anas acuta x Anas crecca'],
  ])('reads "%s" as %s', (name, expected) => {
    const entries = inferLineage(name).map((entry) => `${entry.rank} ${entry.name}`);

    expect(entries.join(', ')).toBe(expected);
  });
});

describe('suggestRank', () => {
  test.each([
    ['Vulpes lagopus', 'species'],
    ['Ursidae', 'family'],
    ['Vulpes vulpes crucigera', 'other'],
  ])('suggests for "%s" the rank %s', (name, expected) => {
    expect(suggestRank(name)).toBe(expected);
  });
});
