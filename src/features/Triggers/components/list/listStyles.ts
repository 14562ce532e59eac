import { StyleSheet } from "react-native";

import { FAB_CLEARANCE } from "@/common/components/Fab";
import { SPACING } from "@/common/theme/metrics";

export const CARD_GAP = 10;

export const listStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: FAB_CLEARANCE,
  },
  item: { marginBottom: CARD_GAP },
});
