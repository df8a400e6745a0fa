import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';

test('the page shows the installed version', async () => {
  const { services } = await renderApp({ url: '/about' });

  expect(screen.getByText(`Version ${services.appVersion}`)).toBeVisible();
});

test('a credit opens its source', async () => {
  const { user, services } = await renderApp({ url: '/about' });

  await user.press(screen.getByRole('link', { name: '© OpenStreetMap contributors' }));

  expect(services.linking.openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});
