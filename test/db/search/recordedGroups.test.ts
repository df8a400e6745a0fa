import { listRecordedGroups } from '@/db/search/recordedGroups';
import { createNotebook } from '@test/support/factories';

async function listGroupNames(taxonNames: (string | undefined)[]) {
  const database = await createNotebook(taxonNames.map((taxonName) => ({ taxonName })));
  return (await listRecordedGroups(database)).map(({ name }) => name);
}

test('the class with the most observations comes first', async () => {
  expect(await listGroupNames(['Strix aluco', 'Vulpes vulpes', 'Mammalia'])).toEqual([
    'Mammalia',
    'Aves',
  ]);
});

test('a class within a class is omitted', async () => {
  expect(await listGroupNames(['Squamata'])).toEqual(['Reptilia']);
});

test('observations without a class give no group', async () => {
  expect(await listGroupNames(['Fungi', undefined])).toEqual([]);
});
