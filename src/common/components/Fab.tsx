import type { ReactNode } from "react";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

const FAB_SIZE = 56;

/** The bottom padding that lets a list scroll clear of a `Fab`. */
export const FAB_CLEARANCE = FAB_SIZE + 2 * SPACING.lg;

interface FabProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Shows `label` beside the icon. */
  extended?: boolean;
}

export function Fab({ icon, label, onPress, extended }: FabProps): ReactNode {
  const styles = useStyles();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      onPress={onPress}
      style={styles.fab}
    >
      <View style={styles.content}>
        <Icon name={icon} color="onPrimary" />
        {extended && (
          <AppText variant="strong" color="onPrimary">
            {label}
          </AppText>
        )}
      </View>
    </TouchableRipple>
  );
}

const useStyles = createStylesHook((colors) => ({
  fab: {
    position: "absolute",
    right: SPACING.lg,
    bottom: SPACING.lg,
    borderRadius: 18,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 12px ${colors.scrim}40`,
  },
  content: {
    minHeight: FAB_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
}));
