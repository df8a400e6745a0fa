import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useToast } from '@/stores/toastStore';
import { advanceTimers, ComponentProviders } from '@test/support/renderComponent';

function renderToastHost(): ReturnType<typeof useToast> {
  const { result } = renderHook(useToast, { wrapper: ComponentProviders });
  return { showToast: (options) => act(() => result.current.showToast(options)) };
}

describe('toast', () => {
  test('is announced', () => {
    const { showToast } = renderToastHost();

    showToast({ message: 'Sighting saved' });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Sighting saved');
  });

  test('disappears after 4 seconds', () => {
    const { showToast } = renderToastHost();

    showToast({ message: 'Saved' });
    advanceTimers(4000);

    expect(screen.queryByText('Saved')).toBeNull();
  });

  test('restarts the timeout when it replaces another toast', () => {
    const { showToast } = renderToastHost();
    showToast({ message: 'Saved' });
    advanceTimers(3000);

    showToast({ message: 'Copied' });
    advanceTimers(3000);

    expect(screen.getByRole('alert')).toHaveTextContent('Copied');
  });

  test('stays longer when it has an action', () => {
    const { showToast } = renderToastHost();

    showToast({ message: 'Saved', action: { label: 'Undo', onPress: jest.fn() } });
    advanceTimers(7000);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('keeps a toast that its action shows', () => {
    const { showToast } = renderToastHost();
    const action = { label: 'Undo', onPress: () => showToast({ message: 'Removed' }) };
    showToast({ message: 'Saved', action });

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(screen.getByRole('alert')).toHaveTextContent('Removed');
  });
});
