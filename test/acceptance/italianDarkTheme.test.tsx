import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { palettes } from '@/core/theme/colors';
import { pressButton } from '@test/support/commonSteps';
import { createNotebook } from '@test/support/factories';
import { renderApp } from '@test/support/renderApp';
import { selectOption } from '@test/support/selectOption';

type Element = ReturnType<typeof screen.getByText>;

function findBackgroundColor(element: Element | null): string | undefined {
  if (!element) return undefined;
  return (
    StyleSheet.flatten(element.props.style)?.backgroundColor ?? findBackgroundColor(element.parent)
  );
}

async function expectDarkHeading(name: string) {
  const heading = await screen.findByRole('header', { name });
  expect(heading).toHaveStyle({ color: palettes.dark.onSurface });
  expect(findBackgroundColor(heading)).toBe(palettes.dark.background);
}

async function selectItalianDarkTheme() {
  const database = await createNotebook([{ taxonName: 'Vulpes vulpes' }]);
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
    heading: 'Per mese',
  },
])(
  '$screenName is Italian and dark after both settings are changed',
  async ({ tab, buttons, heading }) => {
    const user = await selectItalianDarkTheme();

    await user.press(screen.getByRole('tab', { name: tab }));
    for (const name of buttons) await pressButton(user, name);

    await expectDarkHeading(heading);
  },
);

test.each([
  ['/tree', 'Modifica l’albero'],
  ['/quick-list', 'Lista rapida'],
  ['/backup', 'Backup e ripristino'],
  ['/export', 'Esporta'],
  ['/import', 'Importa dati'],
  ['/storage', 'Spazio occupato'],
  ['/about', 'Informazioni su Dryas'],
])('%s is Italian and dark with both settings stored', async (url, heading) => {
  await renderApp({ url, settings: { language: 'it', theme: 'dark' } });

  await expectDarkHeading(heading);
});
