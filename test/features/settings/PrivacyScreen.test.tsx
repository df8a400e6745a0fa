import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '@test/support/renderApp';

test('the page describes the device backups of its own platform', async () => {
  const expectedText =
    Platform.OS === 'ios' ? /iCloud or computer backup/ : /Google’s cloud backup/;

  await renderApp({ url: '/privacy' });

  expect(screen.getByText(expectedText)).toBeVisible();
});
