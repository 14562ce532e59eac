export const LIGHT_PALETTE = {
  primary: "#7c3aed",
  onPrimary: "#ffffff",
  primaryContainer: "#ede9fe",
  onPrimaryContainer: "#4c1d95",
  background: "#f8fafc",
  backgroundShape: "#f0edfb",
  surface: "#f5f3ff",
  cardOutline: "#ddd6fe",
  text: "#0f172a",
  secondaryText: "#475569",
  inputBackground: "#ffffff",
  inputOutline: "#64748b",
  error: "#b91c1c",
  onError: "#ffffff",
  warning: "#b45309",
  warningContainer: "#fef3c7",
  success: "#15803d",
  tabBar: "#7c3aed",
  activeTab: "#ffffff",
  inactiveTab: "#ede9fe",
  tabIndicator: "#ffffff",
  gradientStart: "#5b21b6",
  gradientEnd: "#9333ea",
  onGradient: "#ffffff",
  inverseSurface: "#1e293b",
  onInverseSurface: "#f8fafc",
  inversePrimary: "#d8b4fe",
  scrim: "#000000",
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  primary: "#c084fc",
  onPrimary: "#2e1065",
  primaryContainer: "#3b1d74",
  onPrimaryContainer: "#ede9fe",
  background: "#0f172a",
  backgroundShape: "#1a1d37",
  surface: "#1a2238",
  cardOutline: "#334155",
  text: "#e2e8f0",
  secondaryText: "#94a3b8",
  inputBackground: "#0f172a",
  error: "#f87171",
  onError: "#450a0a",
  warning: "#fbbf24",
  warningContainer: "#422006",
  success: "#34d399",
  tabBar: "#1a2238",
  inactiveTab: "#94a3b8",
  tabIndicator: "#3b1d74",
  inverseSurface: "#e2e8f0",
  onInverseSurface: "#0f172a",
  inversePrimary: "#6d28d9",
};

export function selectPalette(
  theme: "system" | "light" | "dark",
  isSystemDark: boolean,
): Palette {
  const isDark = theme === "system" ? isSystemDark : theme === "dark";
  return isDark ? DARK_PALETTE : LIGHT_PALETTE;
}
