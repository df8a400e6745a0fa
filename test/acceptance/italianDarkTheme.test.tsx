import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { palettes } from '@/core/theme/colors';
import { selectOption } from '@test/components/form/selectOption';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { insertObservation } from '@test/support/factories';
import { renderApp } from '@test/support/renderApp';

type Element = ReturnType<typeof screen.getByText>;

function findBackgroundColor(element: Element | null): string | undefined {
  if (!element) return undefined;
  return (
    StyleSheet.flatten(element.props.style)?.backgroundColor ?? findBackgroundColor(element.parent)
  );
}

async function switchToItalianAndDark() {
  const database = await createTestDatabase();
  await insertObservation(database, { taxonName: 'Vulpes vulpes' });
  const { user } = await renderApp({ database, url: '/settings' });
  await selectOption('Language', 'Italiano');
  await user.press(await screen.findByRole('radio', { name: 'Scuro' }));
  return user;
}

test.each([
  { screenName: 'Settings', tab: 'Impostazioni', buttons: [], heading: 'Sul campo' },
  { screenName: 'Gallery', tab: 'Galleria', buttons: [], heading: 'Maggio 2026' },
  { screenName: 'Album', tab: 'Album', buttons: [], heading: 'Non ancora osservati' },
  { screenName: 'Search', tab: 'Cerca', buttons: [], heading: 'Liste di specie' },
  { screenName: 'Detail', tab: 'Galleria', buttons: [/^Volpe rossa/], heading: 'Volpe rossa' },
  {
    screenName: 'Capture',
    tab: 'Galleria',
    buttons: ['Nuova osservazione'],
    heading: 'Nuova osservazione',
  },
  {
    screenName: 'Editor',
    tab: 'Galleria',
    buttons: [/^Volpe rossa/, 'Modifica'],
    heading: 'Modifica osservazione',
  },
  {
    screenName: 'Distribution',
    tab: 'Galleria',
    buttons: ['Mappa di tutti gli avvistamenti'],
    heading: 'Avvistamenti per mese',
  },
])(
  '$screenName is Italian and dark after both settings are changed',
  async ({ tab, buttons, heading }) => {
    const user = await switchToItalianAndDark();

    await user.press(screen.getByRole('tab', { name: tab }));
    for (const name of buttons) await user.press(await screen.findByRole('button', { name }));

    const headingElement = await screen.findByRole('header', { name: heading });
    expect(headingElement).toHaveStyle({ color: palettes.dark.onSurface });
    expect(findBackgroundColor(headingElement)).toBe(palettes.dark.background);
  },
);
