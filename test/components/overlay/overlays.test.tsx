import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { ActionSheet } from '@/components/overlay/ActionSheet';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { pressAndroidBack } from '@test/support/pressAndroidBack';
import { advanceTimers, renderComponent } from '@test/support/renderComponent';

function NoteForm() {
  const [note, setNote] = useState('');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <TextField label="Note" value={note} onChangeText={setNote} />
      <Button label="Delete" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete it?"
        actions={[]}
      />
    </>
  );
}

function SheetOwner() {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <BottomSheet visible={isOpen} onClose={() => setIsOpen(false)} title="Sighting">
        <NoteForm />
      </BottomSheet>
    </>
  );
}

function firePressEvent(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function renderOpenSheet() {
  renderComponent(<SheetOwner />);
  firePressEvent('Open');
}

async function dragSheet(translationY: number) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { translationY: 0 },
      { translationY },
      { translationY },
    ]);
    await jest.advanceTimersByTimeAsync(0);
  });
}

jest.spyOn(BackHandler, 'addEventListener');

/** Android's back button, or VoiceOver's escape gesture. */
function performBackAction() {
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByRole('header'), 'accessibilityEscape');
  } else {
    pressAndroidBack();
  }
}

describe('BottomSheet', () => {
  test('hides the screen beneath it from screen readers', () => {
    renderOpenSheet();

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  test('unmounts its children after the exit transition', () => {
    renderOpenSheet();

    firePressEvent('Close');
    advanceTimers(200);

    expect(screen.queryByLabelText('Note', { includeHiddenElements: true })).toBeNull();
  });

  test('resets its children when reopened during the exit transition', () => {
    renderOpenSheet();
    fireEvent.changeText(screen.getByLabelText('Note'), 'Two cubs');

    firePressEvent('Close');
    firePressEvent('Open');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  test('closes after a long drag', async () => {
    renderOpenSheet();

    await dragSheet(200);

    expect(screen.queryByText('Sighting')).toBeNull();
  });

  test('stays open after a short drag', async () => {
    renderOpenSheet();

    await dragSheet(40);

    expect(screen.getByText('Sighting')).toBeOnTheScreen();
  });

  test('stays open while the owner keeps visible true', async () => {
    const onClose = jest.fn();
    renderComponent(
      <BottomSheet visible onClose={onClose} title="Sighting">
        <NoteForm />
      </BottomSheet>,
    );

    await dragSheet(200);
    advanceTimers(1000);

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Sighting')).toBeOnTheScreen();
  });
});

describe('nested overlays', () => {
  test('exposes only the topmost overlay to screen readers', () => {
    renderOpenSheet();

    firePressEvent('Delete');

    expect(screen.getByRole('header')).toHaveTextContent('Delete it?');
  });

  test('closes only the topmost overlay on the back action', () => {
    renderOpenSheet();
    firePressEvent('Delete');

    performBackAction();

    expect(screen.getByRole('header')).toHaveTextContent('Sighting');
  });

  test('keeps the typed text of the overlay beneath', () => {
    renderOpenSheet();
    fireEvent.changeText(screen.getByLabelText('Note'), 'Two cubs');

    firePressEvent('Delete');
    firePressEvent('Cancel');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Two cubs');
  });
});

describe('ActionSheet', () => {
  test('calls onClose before the action', () => {
    const calls: string[] = [];
    const actions = [{ label: 'Rename', onPress: () => calls.push('onPress') }];
    renderComponent(
      <ActionSheet
        visible
        onClose={() => calls.push('onClose')}
        title="Canidae"
        actions={actions}
      />,
    );

    firePressEvent('Rename');

    expect(calls).toEqual(['onClose', 'onPress']);
  });
});
