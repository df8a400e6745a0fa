import { fireEvent, screen } from '@testing-library/react-native';

import { AppText } from '@/components/AppText';
import { QueryContent } from '@/components/QueryContent';
import { advanceTimers, renderComponent } from '@test/support/renderComponent';

function renderQuery(overrides: { data?: string; isError?: boolean; refetch?: () => void }) {
  const query = { data: undefined, isError: false, refetch: jest.fn(), ...overrides };
  renderComponent(<QueryContent query={query}>{(data) => <AppText>{data}</AppText>}</QueryContent>);
}

describe('QueryContent', () => {
  test('shows no spinner during a quick load', () => {
    renderQuery({});
    advanceTimers(299);

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('shows a spinner after 300 ms', () => {
    renderQuery({});
    advanceTimers(300);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('refetches a failed query on Retry', () => {
    const refetch = jest.fn();
    renderQuery({ isError: true, refetch });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  test('keeps loaded data when a refetch fails', () => {
    renderQuery({ data: 'Red fox', isError: true });

    expect(screen.getByText('Red fox')).toBeOnTheScreen();
  });
});
