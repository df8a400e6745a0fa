import { reduceScientificName } from '@/features/import/values/scientificName';

test.each([
  ['Vulpes vulpes (Linnaeus, 1758)', 'Vulpes vulpes'],
  ['vulpes vulpes', 'Vulpes vulpes'],
  ['VULPES VULPES', 'Vulpes vulpes'],
  ['Arctostaphylos uva-ursi,', 'Arctostaphylos uva-ursi'],
  ['Bombus (Psithyrus) vestalis', 'Bombus vestalis'],
  ['Motacilla alba alba / yarrellii', 'Motacilla alba'],
  ['Columba livia (Feral Pigeon)', 'Columba livia'],
  ['Salix x fragilis', 'Salix × fragilis'],
  ['Apus spec.', 'Apus sp.'],
  ['Carex cf. flava', 'Carex sp.'],
  ['Certhia familiaris/brachydactyla', 'Certhia sp.'],
  ['Anas platyrhynchos x acuta', 'Anas sp.'],
  ['Bombus Latreille, 1802', 'Bombus'],
  ['Quercus L.', 'Quercus'],
  ['Anser/Branta sp.', 'Anser/Branta sp.'],
])('reduces %s to %s', (name, expected) => {
  expect(reduceScientificName(name)).toBe(expected);
});
