import type { TextStyle } from 'react-native';

/** Each weight is a family of its own: Android ignores `fontWeight` for fonts loaded at run time. */
export const fontFamilies = {
  serif: 'SourceSerif4_500Medium',
  serifItalic: 'SourceSerif4_400Regular_Italic',
  sans: 'Inter_400Regular',
  sansSemiBold: 'Inter_600SemiBold',
  mono: 'IBMPlexMono_400Regular',
} as const;

export const typography = {
  title: { fontFamily: fontFamilies.serif, fontSize: 30, lineHeight: 36 },
  headline: { fontFamily: fontFamilies.serif, fontSize: 25, lineHeight: 32 },
  section: { fontFamily: fontFamilies.serif, fontSize: 20, lineHeight: 26 },
  tile: { fontFamily: fontFamilies.serif, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.sans, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.sansSemiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fontFamilies.sans, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.sansSemiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.sans, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.sansSemiBold, fontSize: 13, lineHeight: 18 },
  button: { fontFamily: fontFamilies.sansSemiBold, fontSize: 15, lineHeight: 20 },
  buttonLarge: { fontFamily: fontFamilies.sansSemiBold, fontSize: 17, lineHeight: 22 },
  tab: { fontFamily: fontFamilies.sans, fontSize: 12, lineHeight: 16 },
  tabStrong: { fontFamily: fontFamilies.sansSemiBold, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: fontFamilies.mono, fontSize: 15, lineHeight: 22 },
  monoSmall: { fontFamily: fontFamilies.mono, fontSize: 13, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** iOS scales linearly up to 357%. The layouts hold up to 200%, and large headings need less. */
export function getMaxFontScale(variant: TextVariant): number {
  return variant === 'title' || variant === 'headline' ? 1.4 : 2;
}

/** The serif italic has a lower x-height than Inter, so it is 1 dp larger beside Inter text. */
export function getScientificStyle(variant: TextVariant): TextStyle {
  const { fontFamily, fontSize } = typography[variant];
  return {
    fontFamily: fontFamilies.serifItalic,
    fontSize: fontFamily === fontFamilies.serif ? fontSize : fontSize + 1,
  };
}
