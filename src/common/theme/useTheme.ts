import { createContext, use } from "react";
import { StyleSheet } from "react-native";

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./palette";

export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

export function useColors(): Palette {
  return use(PaletteContext);
}

/** Returns a hook that gives the style sheet for the current palette. */
export function createStylesHook<
  Styles extends Parameters<typeof StyleSheet.create>[0],
>(buildStyles: (colors: Palette) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(buildStyles(DARK_PALETTE));
  return function useStyles() {
    return useColors() === DARK_PALETTE ? darkStyles : lightStyles;
  };
}
