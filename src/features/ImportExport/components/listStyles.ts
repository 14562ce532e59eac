import { StyleSheet } from "react-native";

import { SPACING } from "@/common/theme/metrics";

export const listStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  header: { gap: SPACING.md, paddingBottom: SPACING.xs },
});
