import { type ColorToken, palettes } from '@/core/theme/colors';

const WCAG_TEXT_RATIO = 4.5;
const WCAG_NON_TEXT_RATIO = 3;

const SURFACES: ColorToken[] = ['background', 'surface', 'surfaceVariant', 'primaryContainer'];
const TEXT_COLORS: ColorToken[] = ['onSurface', 'onSurfaceVariant', 'primary', 'warning', 'error'];
const TEXT_PAIRS: (readonly [ColorToken, ColorToken])[] = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface] as const)),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['warning', 'warningContainer'],
  ['error', 'errorContainer'],
  ['onSurface', 'highlight'],
  ['onInverseSurface', 'inverseSurface'],
  ['onMapMarker', 'mapMarker'],
  ['onPhotoOverlay', 'photoOverlay'],
];

/** A translucent `hexColor` is blended with white, the worst photo for light text. */
function getLuminance(hexColor: string): number {
  const alpha = parseInt(hexColor.slice(7) || 'FF', 16) / 255;

  function getLinearChannel(offset: number): number {
    const channel = (parseInt(hexColor.slice(offset, offset + 2), 16) / 255) * alpha + (1 - alpha);
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  }

  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function getContrastRatio(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('%s palette', (colorScheme) => {
  const colors = palettes[colorScheme];

  test.each(TEXT_PAIRS)('meets WCAG AA for %s text on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      WCAG_TEXT_RATIO,
    );
  });

  test.each(['background', 'surface'] as const)(
    'meets WCAG AA for an input border on %s',
    (background) => {
      expect(getContrastRatio(colors.outline, colors[background])).toBeGreaterThanOrEqual(
        WCAG_NON_TEXT_RATIO,
      );
    },
  );
});
