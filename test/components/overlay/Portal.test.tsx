import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler, useState } from 'react';

import { TextField } from '@/components/form/TextField';
import { FullScreenOverlay } from '@/components/overlay/FullScreenOverlay';
import { ComponentProviders, renderComponent } from '@test/support/renderComponent';

function OverlayOwner({ onCommit = jest.fn() }: { onCommit?: () => void }) {
  const [name, setName] = useState('');

  return (
    <FullScreenOverlay visible onClose={jest.fn()}>
      <Profiler id="field" onRender={onCommit}>
        <TextField label="Name" value={name} onChangeText={setName} />
      </Profiler>
    </FullScreenOverlay>
  );
}

function renderCoveredScreen() {
  renderRouter({
    _layout: () => (
      <ComponentProviders>
        <Stack />
      </ComponentProviders>
    ),
    index: () => <OverlayOwner />,
    settings: () => null,
  });
  act(() => router.push('/settings'));
}

describe('Portal', () => {
  test('never commits a stale value to an input that the owner controls', () => {
    const onCommit = jest.fn();
    renderComponent(<OverlayOwner onCommit={onCommit} />);
    const input = screen.getByLabelText('Name');
    const committedValues = new Set<unknown>();
    onCommit.mockImplementation(() => committedValues.add(input.props.value));

    act(() => {
      fireEvent(input, 'focus');
      fireEvent.changeText(input, 'Vulpes');
    });

    expect([...committedValues]).toEqual(['Vulpes']);
  });

  test('hides its content while the owning screen is unfocused', () => {
    renderCoveredScreen();

    expect(screen.getByLabelText('Name', { includeHiddenElements: true })).not.toBeVisible();
  });

  test('shows its content again when the owning screen regains focus', () => {
    renderCoveredScreen();

    act(() => router.back());

    expect(screen.getByLabelText('Name')).toBeVisible();
  });
});
