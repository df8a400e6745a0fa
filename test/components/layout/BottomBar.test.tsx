import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { Button } from '@/components/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { renderComponent } from '@test/support/renderComponent';
import { setWindowSize } from '@test/support/setWindowSize';

async function emitKeyboardEvent(eventName: 'keyboardDidShow' | 'keyboardDidHide') {
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 190 } }));
}

async function renderBarWithKeyboard() {
  renderComponent(
    <BottomBar>
      <Button label="Save" onPress={jest.fn()} />
    </BottomBar>,
  );
  await emitKeyboardEvent('keyboardDidShow');
}

test('the bar stays above the keyboard on a phone in portrait', async () => {
  await renderBarWithKeyboard();

  expect(screen.getByRole('button', { name: 'Save' })).toBeVisible();
});

describe('on a phone in landscape', () => {
  beforeEach(() => setWindowSize(852, 393));

  test('the bar is hidden while the keyboard is open', async () => {
    await renderBarWithKeyboard();

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('the bar returns when the keyboard closes', async () => {
    await renderBarWithKeyboard();

    await emitKeyboardEvent('keyboardDidHide');

    expect(screen.getByRole('button', { name: 'Save' })).toBeVisible();
  });
});
