import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { renderComponent } from '@test/support/renderComponent';
import { setWindowSize } from '@test/support/setWindowSize';

test('body text scales up to 200%', () => {
  renderComponent(<AppText>Red fox</AppText>);

  expect(screen.getByText('Red fox')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('the title of a sheet scrolls with its content at 200% font scale', () => {
  setWindowSize(393, 852, 2);

  renderComponent(
    <BottomSheet visible onClose={jest.fn()} title="Sighting">
      {null}
    </BottomSheet>,
  );

  expect(within(screen.UNSAFE_getByType(ScrollView)).getByText('Sighting')).toBeOnTheScreen();
});
