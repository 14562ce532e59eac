import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { RADIUS, SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

import { AppText } from "./AppText";
import { ModalFrame } from "./ModalFrame";

interface DialogProps {
  title: string;
  /** Called for Back and for a tap outside the dialog. */
  onDismiss: () => void;
  actions: ReactNode;
  children: ReactNode;
}

/** Open while mounted. `children` have no navigation context. */
export function Dialog({
  title,
  onDismiss,
  actions,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  return (
    <ModalFrame label={title} onBack={onDismiss} onScrimPress={onDismiss}>
      <View style={styles.dialog}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {children}
        </ScrollView>
        <View style={styles.actions}>{actions}</View>
      </View>
    </ModalFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  dialog: {
    flexShrink: 1,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.background,
  },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.sm },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
}));
