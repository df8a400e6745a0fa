import { act, fireEvent, screen } from '@testing-library/react-native';
import { type ReactNode, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { ActionSheet } from '@/components/overlay/ActionSheet';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';

import { advanceTimers, renderComponent } from '../renderComponent';

function NoteForm(): ReactNode {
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

function SheetOwner(): ReactNode {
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

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

function renderOpenSheet(): void {
  renderComponent(<SheetOwner />);
  pressButton('Open');
}

async function dragSheet(translationY: number): Promise<void> {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { translationY: 0 },
      { translationY },
      { translationY },
    ]);
    await jest.advanceTimersByTimeAsync(0);
  });
}

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Android's back button, or VoiceOver's escape gesture. */
function performBackAction(): void {
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByRole('header'), 'accessibilityEscape');
    return;
  }
  const newestListener = addBackListener.mock.lastCall?.[1];
  act(() => {
    newestListener?.({ type: 'hardwareBackPress', timeStamp: 0 });
  });
}

describe('BottomSheet', () => {
  it('hides the screen beneath it from screen readers', () => {
    renderOpenSheet();

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('unmounts its children after the exit transition', () => {
    renderOpenSheet();

    pressButton('Close');
    advanceTimers(200);

    expect(screen.queryByLabelText('Note', { includeHiddenElements: true })).toBeNull();
  });

  it('resets its children when reopened during the exit transition', () => {
    renderOpenSheet();
    fireEvent.changeText(screen.getByLabelText('Note'), 'Two cubs');

    pressButton('Close');
    pressButton('Open');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  it('closes after a long drag', async () => {
    renderOpenSheet();

    await dragSheet(200);

    expect(screen.queryByText('Sighting')).toBeNull();
  });

  it('stays open after a short drag', async () => {
    renderOpenSheet();

    await dragSheet(40);

    expect(screen.getByText('Sighting')).toBeOnTheScreen();
  });

  it('stays open while the owner keeps visible true', async () => {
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
  it('exposes only the topmost overlay to screen readers', () => {
    renderOpenSheet();

    pressButton('Delete');

    expect(screen.getByRole('header')).toHaveTextContent('Delete it?');
  });

  it('closes only the topmost overlay on the back action', () => {
    renderOpenSheet();
    pressButton('Delete');

    performBackAction();

    expect(screen.getByRole('header')).toHaveTextContent('Sighting');
  });

  it('keeps the typed text of the overlay beneath', () => {
    renderOpenSheet();
    fireEvent.changeText(screen.getByLabelText('Note'), 'Two cubs');

    pressButton('Delete');
    pressButton('Cancel');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Two cubs');
  });
});

describe('ActionSheet', () => {
  it('calls onClose before the action', () => {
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

    pressButton('Rename');

    expect(calls).toEqual(['onClose', 'onPress']);
  });
});
