import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { createNotebook } from '@test/support/factories';
import { loadStoredSettings } from '@test/support/loadStoredSettings';
import { advanceTime, renderApp } from '@test/support/renderApp';
import { selectOption } from '@test/support/selectOption';

test.each([
  ['Dark', { theme: 'dark' }],
  ['LV95', { coordFormat: 'lv95' }],
  ['OpenStreetMap', { baseMap: 'osm' }],
])('the choice %s is stored for the next launch', async (name, expectedSettings) => {
  const { user, services } = await renderApp({ url: '/settings' });

  await user.press(screen.getByRole('radio', { name }));

  expect(screen.getByRole('radio', { name })).toBeChecked();
  expect(await loadStoredSettings(services.keyValueStorage)).toMatchObject(expectedSettings);
});

test('the language System returns to the language of the device', async () => {
  await renderApp({ url: '/settings', settings: { language: 'de' } });

  await selectOption('Sprache', 'System');

  expect(await screen.findByRole('header', { name: 'Settings' })).toBeVisible();
});

test('a chosen theme is passed to the native views', async () => {
  const { user, services } = await renderApp({ url: '/settings' });

  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(services.appearance.setNativeTheme).toHaveBeenLastCalledWith('dark');
});

test('a choice that cannot be stored is reverted with a message', async () => {
  const { user, services } = await renderApp({ url: '/settings' });
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Write failed.'));

  await user.press(screen.getByRole('radio', { name: 'LV95' }));

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'WGS84' })).toBeChecked();
});

test.each([
  ['Back up and restore', '/backup'],
  ['Export', '/export'],
  ['Import records', '/import'],
  ['Storage', '/storage'],
  ['Privacy', '/privacy'],
  ['About Dryas', '/about'],
])('the row %s opens %s', async (name, pathname) => {
  const { user, view } = await renderApp({ url: '/settings' });

  await user.press(screen.getByRole('button', { name }));

  expect(await screen.findByRole('header', { name })).toBeVisible();
  expect(view.getPathname()).toBe(pathname);
});

test('the backup row shows the state of the backup', async () => {
  const database = await createNotebook([{}]);

  await renderApp({ url: '/settings', database });

  expect(await screen.findByRole('button', { name: /No backup yet/ })).toBeVisible();
});

test('opening the tab does not measure the media directory', async () => {
  const services = createFakeServices();
  const getDirectoryBytes = jest.spyOn(services.fileSystem, 'getDirectoryBytes');

  await renderApp({ url: '/settings', services });
  await advanceTime(1000);

  expect(getDirectoryBytes).not.toHaveBeenCalled();
});
