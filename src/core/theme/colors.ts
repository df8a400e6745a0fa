export type ColorScheme = 'light' | 'dark';

/** Photos and map tiles look the same in both schemes, so the colours drawn on them do too. */
const sharedColors = {
  mapMarker: '#B4451F',
  onMapMarker: '#FFFFFF',
  photoOverlay: '#14120EB8',
  onPhotoOverlay: '#FFFFFF',
};

const lightColors = {
  ...sharedColors,
  background: '#F7F3E8',
  surface: '#FFFFFF',
  surfaceVariant: '#EFE9D8',
  onSurface: '#1A1A1A',
  onSurfaceVariant: '#5A5248',
  outlineVariant: '#D9D1BF',
  outline: '#8A8274',
  primary: '#1F3A2E',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3ECE2',
  warning: '#7A5410',
  warningContainer: '#F8EBC8',
  error: '#8B2E2E',
  onError: '#FFFFFF',
  errorContainer: '#F6E0DA',
  highlight: '#F1DFA8',
  inverseSurface: '#26231C',
  onInverseSurface: '#F7F3E8',
  pressed: '#1A1A1A14',
  scrim: '#14120E80',
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;

const darkColors: Colors = {
  ...sharedColors,
  background: '#16140F',
  surface: '#211E18',
  surfaceVariant: '#2A261E',
  onSurface: '#ECE6D6',
  onSurfaceVariant: '#B3AA97',
  outlineVariant: '#38332A',
  outline: '#7C7462',
  primary: '#8DB898',
  onPrimary: '#14201A',
  primaryContainer: '#2A3328',
  warning: '#E2C074',
  warningContainer: '#352C15',
  error: '#DB8C84',
  onError: '#2A1210',
  errorContainer: '#38201C',
  highlight: '#57461A',
  inverseSurface: '#ECE6D6',
  onInverseSurface: '#1A1A1A',
  pressed: '#ECE6D61A',
  scrim: '#000000A6',
};

export const palettes: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const brandColors = { green: '#1F3A2E', white: '#FFFFFF', gold: '#D9A93C' };
