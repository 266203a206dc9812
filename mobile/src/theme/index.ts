import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { THEMES, type Theme } from './themes';

export { THEMES, TONES, type ColorName, type TextVariant, type Theme, type ThemeName, type Tone } from './themes';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, page: 12, card: 14 } as const;
export const radii = { thumbnail: 10, input: 12, tile: 14, card: 18, pill: 999 } as const;
export const sizes = { control: 52, touchTarget: 44, fabClearance: 88 } as const;
export const shadows = {
  card: '0 1px 4px rgba(0, 0, 0, 0.06)',
  overPhoto: '0 1px 6px rgba(0, 0, 0, 0.25)',
  raised: '0 6px 16px rgba(0, 0, 0, 0.18)',
} as const;

export const ThemeContext = createContext(THEMES.classic);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** The maximum `fontScale` of body text. */
export const MAX_FONT_SCALE = 2;
const LARGE_FONT_SCALE = 1.4;

/** True if `fontScale` is large enough that a horizontal layout should become vertical. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

const TALL_SCREEN_HEIGHT = 700;

/** True on a small screen or with a large `fontScale`, where decorative elements should be omitted. */
export function useIsScreenShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < TALL_SCREEN_HEIGHT;
}

/** Returns a hook that gives the current theme's styles. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = {
    classic: StyleSheet.create(buildStyles(THEMES.classic)),
    warm: StyleSheet.create(buildStyles(THEMES.warm)),
  };
  return function useStyles() {
    return stylesByTheme[useTheme().name];
  };
}
