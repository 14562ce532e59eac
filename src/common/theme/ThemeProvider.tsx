import { type ReactNode, useMemo } from "react";
import { useColorScheme } from "react-native";
import { ThemeProvider as PaperThemeProvider } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import { useStore } from "zustand";

import type { SettingsService } from "@/common/settings/settings";

import { buildPaperTheme } from "./libraryThemes";
import { selectPalette } from "./palette";
import { PaletteContext } from "./useTheme";

interface ThemeProviderProps {
  settings: SettingsService;
  children: ReactNode;
}

export function ThemeProvider({
  settings,
  children,
}: ThemeProviderProps): ReactNode {
  const theme = useStore(settings.store, (state) => state.theme);
  const palette = selectPalette(theme, useColorScheme() === "dark");
  const reducesMotion = useReducedMotion();
  const paperTheme = useMemo(
    () => buildPaperTheme(palette, reducesMotion),
    [palette, reducesMotion],
  );
  return (
    <PaletteContext value={palette}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </PaletteContext>
  );
}
