import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { OpenInSheet } from '@/features/map/links/OpenInSheet';
import { renderInApp } from '@test/support/renderApp';

function renderSheet(position = { lat: 46.951083, lon: 7.438632 }) {
  return renderInApp(
    <OpenInSheet visible position={position} label="Red fox" onClose={jest.fn()} />,
    {
      settings: { coordFormat: 'lv95' },
    },
  );
}

test('opens the position in the map app of the platform', async () => {
  const { services, user } = await renderSheet();
  const [name, expectedScheme] =
    Platform.OS === 'ios' ? ['Apple Maps', /^maps:/] : ['Map app', /^geo:/];
  await user.press(screen.getByRole('button', { name }));
  expect(services.linking.openUrl).toHaveBeenCalledWith(expect.stringMatching(expectedScheme));
});

test('shows a message when no app handles the link', async () => {
  const { services, user } = await renderSheet();
  services.linking.openUrl.mockRejectedValue(new Error('No activity found.'));
  await user.press(screen.getByRole('button', { name: 'Google Maps' }));
  expect(await screen.findByText('No app on this device can open this link.')).toBeOnTheScreen();
});

test('copies LV95 coordinates without digit separators', async () => {
  const { services, user } = await renderSheet();
  await user.press(screen.getByRole('button', { name: 'Copy coordinates' }));
  expect(services.clipboard.copyText).toHaveBeenCalledWith('2600000 / 1200000');
});

test('shows WGS84 with a note outside Switzerland', async () => {
  await renderSheet({ lat: 9.93, lon: -84.08 });
  expect(screen.getByText(/9\.93000, -84\.08000\s+Outside the Swiss grid/)).toBeOnTheScreen();
});
