import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './themes';

export function createPaperTheme({ colors, typography }: Theme): MD3Theme {
  return {
    ...MD3LightTheme,
    fonts: configureFonts({ config: { fontFamily: typography.label.fontFamily, fontWeight: 'normal' } }),
    colors: {
      ...MD3LightTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      surface: colors.surface,
      onSurface: colors.text,
      error: colors.danger,
      inverseSurface: colors.text,
      inverseOnSurface: colors.surface,
      backdrop: colors.scrim,
    },
  };
}

export function createNavigationTheme({ colors }: Theme): NavigationTheme {
  const { primary, background, text, border } = colors;
  return {
    ...DefaultTheme,
    colors: { primary, background, text, border, card: colors.surface, notification: colors.danger },
  };
}
