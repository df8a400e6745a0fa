import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';

describe('a fresh install', () => {
  it('has an empty gallery', async () => {
    await renderApp();

    expect(await screen.findByText('No observations yet')).toBeOnTheScreen();
  });

  it('shows the starter kingdoms with zero counts in the Album', async () => {
    const { user } = await renderApp();

    await user.press(await screen.findByRole('tab', { name: 'Album' }));

    for (const kingdom of ['Animals', 'Plants', 'Fungi']) {
      const row = await screen.findByRole('button', { name: `${kingdom}, 0 observations` });
      expect(row).toHaveTextContent(/0$/);
    }
  });
});
