import { screen } from '@testing-library/react-native';

import { pickTaxon, startTreeEdit } from '@test/support/taxonSteps';
import { getParentName } from '@test/support/taxonTree';

describe('moving a family under its own genus', () => {
  test('is rejected with a message', async () => {
    const { user, database } = await startTreeEdit('Canidae', 'Move to…');

    await pickTaxon(user, 'Vulpes');

    expect(
      await screen.findByText(
        'Canidae cannot be moved into itself or into one of its own subgroups.',
      ),
    ).toBeOnTheScreen();
    expect(await getParentName(database, 'Canidae')).toBe('Carnivora');
  });
});
