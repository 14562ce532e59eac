import { DefaultTheme, type Theme } from "@react-navigation/native";
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { DARK_PALETTE, type Palette } from "./palette";

export function buildPaperTheme(
  colors: Palette,
  reducesMotion: boolean,
): MD3Theme {
  const isDark = colors === DARK_PALETTE;
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    animation: { scale: reducesMotion ? 0 : 1 },
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.onPrimaryContainer,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.cardOutline,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.inputOutline,
      outlineVariant: colors.cardOutline,
      error: colors.error,
      onError: colors.onError,
    },
  };
}

export function buildNavigationTheme(colors: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: colors === DARK_PALETTE,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.cardOutline,
    },
  };
}
