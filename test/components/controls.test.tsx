import { fireEvent, screen } from '@testing-library/react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ProgressBar } from '@/components/ProgressBar';
import { Thumbnail } from '@/components/Thumbnail';
import { palettes } from '@/core/theme/colors';
import { ThemeProvider } from '@/core/theme/ThemeProvider';
import { fontFamilies, typography } from '@/core/theme/typography';
import { renderComponent } from '@test/support/renderComponent';

describe('AppText', () => {
  test('gives a nested scientific name the size of the outer text', () => {
    renderComponent(
      <AppText variant="title">
        Genus <AppText scientific>Vulpes</AppText>
      </AppText>,
    );

    expect(screen.getByText('Vulpes')).toHaveStyle({
      fontFamily: fontFamilies.serifItalic,
      fontSize: typography.title.fontSize,
    });
  });

  test('takes its colour from the nearest ThemeProvider', () => {
    renderComponent(
      <ThemeProvider colorScheme="light">
        <ThemeProvider colorScheme="dark">
          <AppText>Photo</AppText>
        </ThemeProvider>
      </ThemeProvider>,
    );

    expect(screen.getByText('Photo')).toHaveStyle({ color: palettes.dark.onSurface });
  });
});

describe('Button', () => {
  test('calls onPress without the press event', () => {
    const onPress = jest.fn();
    renderComponent(<Button label="Save" onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }), { nativeEvent: {} });

    expect(onPress).toHaveBeenCalledWith();
  });

  test('is disabled while loading', () => {
    renderComponent(<Button label="Save" onPress={jest.fn()} loading />);

    expect(screen.getByRole('button', { name: 'Save', busy: true })).toBeDisabled();
  });
});

describe('Chip', () => {
  test('has a separate remove button', () => {
    const onPress = jest.fn();
    const onRemove = jest.fn();
    renderComponent(<Chip label="Mammals" onPress={onPress} onRemove={onRemove} />);

    fireEvent.press(screen.getByRole('button', { name: 'Remove Mammals' }));

    expect(onRemove).toHaveBeenCalledTimes(1);
    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('ProgressBar', () => {
  test.each([
    [0.25, 25],
    [1.5, 100],
    [NaN, 0],
  ])('reports progress %d as %d percent', (progress, expectedPercent) => {
    renderComponent(<ProgressBar progress={progress} accessibilityLabel="Backup" />);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
  });
});

describe('Thumbnail', () => {
  function renderMissingFile() {
    renderComponent(<Thumbnail uri="file:///missing.jpg" />);
    fireEvent(screen.getByTestId('thumbnail-image'), 'error', { nativeEvent: { error: 'ENOENT' } });
  }

  test('removes the image when its file is missing', () => {
    renderMissingFile();

    expect(screen.queryByTestId('thumbnail-image')).toBeNull();
  });

  test('loads the next uri when a failed cell is recycled', () => {
    renderMissingFile();

    screen.rerender(<Thumbnail uri="file:///fox.jpg" />);

    expect(screen.getByTestId('thumbnail-image')).toBeOnTheScreen();
  });
});
