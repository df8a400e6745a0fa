import { screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { StartupGate } from '@/shell/StartupGate';
import { createFakeServices } from '@test/fakes/createFakeServices';

const KINGDOMS = ['Animals', 'Plants', 'Fungi', 'Bacteria', 'Chromists', 'Protozoans'];

/** Runs the real start-up on an empty database, whereas `renderApp` starts with a seeded one. */
function FirstLaunch({ children }: PropsWithChildren) {
  return <StartupGate createServices={createFakeServices}>{children}</StartupGate>;
}

describe('a fresh install', () => {
  test('has an empty gallery', async () => {
    renderRouter('./app', { wrapper: FirstLaunch });

    expect(await screen.findByText('No observations yet')).toBeOnTheScreen();
  });

  test('shows the starter kingdoms with zero counts in the Album', async () => {
    renderRouter('./app', { wrapper: FirstLaunch });

    await userEvent.press(await screen.findByRole('tab', { name: 'Album' }));

    for (const kingdom of KINGDOMS) {
      const row = await screen.findByRole('button', { name: `${kingdom}, 0 observations` });
      expect(row).toHaveTextContent(/0$/);
    }
  });
});
