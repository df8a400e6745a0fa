import { act, render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayProvider } from '@/components/overlay/OverlayProvider';
import { I18nProvider } from '@/core/i18n/I18nProvider';

export function ComponentProviders({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <I18nProvider language="en" locale="en-GB">
        <OverlayProvider>{children}</OverlayProvider>
      </I18nProvider>
    </GestureHandlerRootView>
  );
}

/** Renders `element` with only the providers of the design system: no router and no database. */
export function renderComponent(element: ReactElement) {
  render(element, { wrapper: ComponentProviders });
}

export function advanceTimers(milliseconds: number) {
  act(() => jest.advanceTimersByTime(milliseconds));
}
