import { screen } from '@testing-library/react-native';

import { saveObservation } from '@test/support/captureSteps';
import { pressButton } from '@test/support/commonSteps';
import { renderApp } from '@test/support/renderApp';
import { openEditorTaxonPicker, pickTaxon, startManualAdd } from '@test/support/taxonSteps';

const GROUPS_TO_VULPES = [
  /^Animals,/,
  /^Chordates,/,
  /^Mammals,/,
  /^Carnivores,/,
  /^Dogs and foxes,/,
  /^Foxes,/,
];

describe('a new name that is added under a chosen genus', () => {
  test('appears as a species in the Album under that genus', async () => {
    const { user } = await renderApp();
    await openEditorTaxonPicker(user);

    await startManualAdd(user, 'Alopex lagopus');
    await pressButton(user, 'Parent group');
    await pickTaxon(user, 'Foxes');
    await pressButton(user, 'Add and use');
    await saveObservation(user);
    await user.press(await screen.findByRole('tab', { name: 'Album' }));
    for (const group of GROUPS_TO_VULPES) await pressButton(user, group);

    const tile = await screen.findByRole('button', { name: 'Alopex lagopus, 1 observation' });
    expect(tile).toHaveTextContent(/Species/);
  });
});
