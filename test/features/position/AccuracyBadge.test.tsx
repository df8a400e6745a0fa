import { act, screen } from '@testing-library/react-native';

import { AccuracyBadge } from '@/features/position/AccuracyBadge';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { advanceTime, renderInApp } from '@test/support/renderApp';

test('follows the accuracy as the user moves', async () => {
  const { services } = await renderInApp(<AccuracyBadge />);
  expect(screen.getByText('±6 m')).toBeOnTheScreen();
  act(() => services.location.emitFix({ lat: 47, accuracyM: 1240 }));
  expect(screen.getByText('±1.2 km')).toBeOnTheScreen();
});

test('returns to searching when the fix expires', async () => {
  const { services } = await renderInApp(<AccuracyBadge />);
  services.location.fix = null;
  await advanceTime(30_000);
  expect(screen.getByText('Locating…')).toBeOnTheScreen();
});

test('reports a denied permission', async () => {
  const services = createFakeServices();
  services.location.permission.status = 'denied';
  await renderInApp(<AccuracyBadge />, { services });
  expect(screen.getByText('No location')).toBeOnTheScreen();
});
