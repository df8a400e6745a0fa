import { act, screen } from '@testing-library/react-native';

import { FieldSection } from '@/features/settings/sections/FieldSection';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';
import { pressButton } from '@test/support/commonSteps';
import { renderInApp } from '@test/support/renderApp';

const DENIED_MESSAGE = /cannot add to your photo library/;

function renderSection(
  permission: Partial<FakeServices['photoLibrary']['permission']>,
  saveToLibrary = false,
) {
  const services = createFakeServices();
  Object.assign(services.photoLibrary.permission, permission);
  return renderInApp(<FieldSection />, { services, settings: { saveToLibrary } });
}

function getSwitch() {
  return screen.getByRole('switch', { name: 'Also save to photo library' });
}

test('saving to the library is switched on when the user grants the permission', async () => {
  const { user } = await renderSection({ status: 'undetermined', promptResult: 'granted' });

  await user.press(getSwitch());

  expect(getSwitch()).toBeChecked();
});

test('a refused permission leaves the switch off and explains why', async () => {
  const { user } = await renderSection({ status: 'undetermined', promptResult: 'denied' });

  await user.press(getSwitch());

  expect(await screen.findByRole('alert')).toHaveTextContent(DENIED_MESSAGE);
  expect(getSwitch()).not.toBeChecked();
});

test('a permission that was revoked later offers the system settings', async () => {
  const { user, services } = await renderSection({ status: 'denied' }, true);

  await pressButton(user, 'Open settings');

  expect(services.linking.openSettings).toHaveBeenCalled();
});

test('the warning disappears after access is allowed in the system settings', async () => {
  const { services } = await renderSection({ status: 'denied' }, true);
  await screen.findByRole('alert');

  await act(async () => services.appState.setForeground(false));
  services.photoLibrary.permission.status = 'granted';
  await act(async () => services.appState.setForeground(true));

  expect(screen.queryByRole('alert')).toBeNull();
});

test('switching off needs no permission', async () => {
  const { user } = await renderSection({ status: 'denied' }, true);

  await user.press(getSwitch());

  expect(getSwitch()).not.toBeChecked();
  expect(screen.queryByRole('alert')).toBeNull();
});
