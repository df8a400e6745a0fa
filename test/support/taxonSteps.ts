import { screen, type userEvent } from '@testing-library/react-native';

type User = ReturnType<typeof userEvent.setup>;

export async function openTaxonPicker(user: User) {
  await user.press(await screen.findByRole('button', { name: 'Species or group' }));
}

export async function searchTaxon(user: User, query: string) {
  await user.paste(await screen.findByLabelText('Search by name'), query);
}

/** Selects the taxon with the scientific or English name `name` in the open picker. */
export async function pickTaxon(user: User, name: string) {
  await searchTaxon(user, name);
  await user.press(await screen.findByText(name));
}

export async function chooseTaxon(user: User, name: string) {
  await openTaxonPicker(user);
  await pickTaxon(user, name);
}
