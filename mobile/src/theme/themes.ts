import type { TextStyle } from 'react-native';

const classicColors = {
  primary: '#0A6A8C',
  primaryDark: '#074E69',
  primaryTint: '#DCF1F9',
  onPrimary: '#FFFFFF',
  background: '#EFF6F9',
  surface: '#FFFFFF',
  border: '#D8E3E8',
  text: '#14262E',
  textMuted: '#526C78',
  accent: '#B04325',
  accentTint: '#FCE9E1',
  celebration: '#F0B24F',
  celebrationTint: '#FFF4DE',
  onCelebration: '#5E3F08',
  memorial: '#5A4F86',
  memorialTint: '#EEEBF8',
  success: '#1B7339',
  successTint: '#E1F4E7',
  danger: '#B93A2E',
  dangerTint: '#FDECEA',
  connector: '#8FAAB6',
  // The border colour of controls, with WCAG's 3:1 contrast against `surface` and `background`.
  outline: '#73909D',
  // The colours of photo overlays and full-screen viewers, identical in both themes.
  mediaBackground: '#000000',
  onMedia: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
  frosted: 'rgba(255, 255, 255, 0.92)',
  highlight: 'rgba(255, 255, 255, 0.18)',
  transparent: 'transparent',
};

export type ColorName = keyof typeof classicColors;
export type Colors = Record<ColorName, string>;

const warmColors: Colors = {
  ...classicColors,
  primary: '#A3441C',
  primaryDark: '#7A3012',
  primaryTint: '#FAE6D6',
  background: '#FAF3E9',
  surface: '#FFFDF9',
  border: '#E9DCC9',
  text: '#2E1F16',
  textMuted: '#735E4E',
  accent: '#48662F',
  accentTint: '#E9F0DC',
  celebration: '#E9AE45',
  celebrationTint: '#FDEFCF',
  onCelebration: '#5A3B05',
  memorial: '#62507C',
  memorialTint: '#F0E9F3',
  success: '#2F6B2C',
  successTint: '#E5F1DE',
  danger: '#B02F2A',
  dangerTint: '#FBE6E2',
  connector: '#BFA88C',
  outline: '#9E8568',
};

// Each weight is its own family: Android ignores `fontWeight` for a font that is loaded at run time.
function createTextStyle(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

const classicTypography = {
  display: createTextStyle('Nunito_900Black', 32, 39),
  heading: createTextStyle('Nunito_900Black', 23, 29),
  title: createTextStyle('Nunito_800ExtraBold', 17, 23),
  rowTitle: createTextStyle('Nunito_800ExtraBold', 16, 22),
  body: createTextStyle('Nunito_400Regular', 16, 23),
  label: createTextStyle('Nunito_700Bold', 15, 20),
  note: createTextStyle('Nunito_600SemiBold', 15, 21),
  caption: createTextStyle('Nunito_600SemiBold', 13, 18),
  captionStrong: createTextStyle('Nunito_800ExtraBold', 13, 18),
  tabLabel: createTextStyle('Nunito_800ExtraBold', 11, 15),
  overline: {
    ...createTextStyle('Nunito_800ExtraBold', 11, 16),
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  } as TextStyle,
  bookTitle: createTextStyle('Fraunces_600SemiBold', 30, 38),
  bookHeading: createTextStyle('Fraunces_600SemiBold', 19, 25),
  bookBody: createTextStyle('Fraunces_400Regular', 17, 27),
  bookBoldItalic: createTextStyle('Fraunces_600SemiBold_Italic', 17, 27),
  bookItalic: createTextStyle('Fraunces_400Regular_Italic', 17, 27),
  handwriting: createTextStyle('Caveat_500Medium', 23, 27),
  handwritingLarge: createTextStyle('Caveat_500Medium', 29, 33),
};

export type TextVariant = keyof typeof classicTypography;
export type ThemeName = 'classic' | 'warm';

export interface Theme {
  readonly name: ThemeName;
  readonly colors: Readonly<Colors>;
  readonly typography: Readonly<Record<TextVariant, TextStyle>>;
}

export const THEMES: Record<ThemeName, Theme> = {
  classic: { name: 'classic', colors: classicColors, typography: classicTypography },
  warm: {
    name: 'warm',
    colors: warmColors,
    typography: {
      ...classicTypography,
      display: createTextStyle('Fraunces_600SemiBold', 32, 39),
      heading: createTextStyle('Fraunces_600SemiBold', 23, 29),
    },
  },
};

/** A tinted background with the text colour that reaches WCAG AA on it. */
export const TONES = {
  primary: { background: 'primaryTint', foreground: 'primary' },
  accent: { background: 'accentTint', foreground: 'accent' },
  celebration: { background: 'celebrationTint', foreground: 'onCelebration' },
  memorial: { background: 'memorialTint', foreground: 'memorial' },
  success: { background: 'successTint', foreground: 'success' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  neutral: { background: 'background', foreground: 'textMuted' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
