import type { TextStyle } from "react-native";

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { badge: 8, input: 12, card: 20, full: 999 } as const;
export const MOTION_MS = { enter: 200, exit: 140 } as const;
export const TOUCH_TARGET_SIZE = 48;

export const TYPOGRAPHY = {
  display: { fontSize: 36, lineHeight: 44, fontWeight: "300" },
  title: { fontSize: 21, lineHeight: 28, fontWeight: "500" },
  keyword: {
    fontSize: 16,
    lineHeight: 22,
    fontWeight: "700",
    fontFamily: "monospace",
  },
  code: { fontSize: 14, lineHeight: 22, fontFamily: "monospace" },
  body: { fontSize: 15, lineHeight: 22 },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: "500" },
  secondary: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "500" },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: "500" },
} as const satisfies Record<string, TextStyle>;
