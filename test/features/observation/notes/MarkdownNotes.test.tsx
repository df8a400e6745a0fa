import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { MarkdownNotes } from '@/features/observation/notes/MarkdownNotes';
import { renderInApp } from '@test/support/renderApp';

function renderNotes(markdown: string) {
  return renderInApp(<MarkdownNotes markdown={markdown} />);
}

test('keeps a single line break', async () => {
  await renderNotes('Two cubs\nOne vixen');

  expect(screen.getByText('Two cubs\nOne vixen', { normalizer: (text) => text })).toBeVisible();
});

test('loads no remote image', async () => {
  await renderNotes('![den](https://example.org/den.jpg)');

  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test.each(['http://example.org', 'https://example.org/a', 'mailto:ranger@example.org'])(
  'opens a link to %s',
  async (url) => {
    const { user, services } = await renderNotes(`[source](${url})`);

    await user.press(screen.getByRole('link', { name: 'source' }));

    expect(services.linking.openUrl).toHaveBeenCalledWith(url);
  },
);

test.each(['tel:144', 'file:///notes', 'dryas://backup', '/settings'])(
  'renders a link to %s as text',
  async (url) => {
    await renderNotes(`[source](${url})`);

    expect(screen.queryByRole('link')).toBeNull();
    expect(screen.getByText(`[source](${url})`)).toBeVisible();
  },
);

test('reports a link that no app can open', async () => {
  const { user, services } = await renderNotes('ranger@example.org');
  services.linking.openUrl.mockRejectedValue(new Error('No activity found.'));

  await user.press(screen.getByRole('link'));

  expect(await screen.findByText('No app on this device can open this link.')).toBeOnTheScreen();
});
