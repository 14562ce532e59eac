import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { IconButton } from "@/common/components/IconButton";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";
import type { OverlayModel } from "@/platform/overlayModel";

interface OverlayCardProps {
  model: OverlayModel;
  /** Adds a close button to the header. */
  onClose?: () => void;
  children: ReactNode;
}

export function OverlayCard({
  model,
  onClose,
  children,
}: OverlayCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View testID={`${model.kind}-overlay`} style={styles.card}>
      {model.title !== "" && (
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant={model.kind === "helper" ? "strong" : "keyword"}
              color="primary"
            >
              {model.title}
            </AppText>
            <AppText variant="secondary" color="secondaryText">
              {model.subtitle}
            </AppText>
          </View>
          {onClose && (
            <IconButton
              icon="close"
              label={model.dismissLabel}
              onPress={onClose}
            />
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexShrink: 1,
    overflow: "hidden",
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.background,
    boxShadow: `0 4px 16px ${colors.scrim}30`,
  },
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  titles: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.md,
  },
}));
