import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';

test('an unknown link links to the gallery', async () => {
  const { user, view } = await renderApp({ url: '/unknown' });

  await user.press(screen.getByRole('button', { name: 'Go to the gallery' }));

  expect(view.getPathname()).toBe('/');
});
