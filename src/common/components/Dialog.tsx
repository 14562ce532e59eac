import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";

import { useBackHandler } from "@/common/navigation/useBackHandler";
import { RADIUS, SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

import { AppText } from "./AppText";
import { useModalLayer } from "./ModalLayer";

interface DialogProps {
  title: string;
  /** Called for Back and for a tap outside the dialog. */
  onDismiss: () => void;
  actions: ReactNode;
  children: ReactNode;
}

/**
 * Open while mounted. It draws in a portal, not in its own window, so that the
 * lock screen covers it. `children` have no navigation context.
 */
export function Dialog({
  title,
  onDismiss,
  actions,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  useBackHandler(onDismiss);
  useModalLayer();
  return (
    <Portal>
      <Pressable
        role="button"
        aria-label={t("close")}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <SafeAreaView style={[styles.layer, styles.centered]}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            style={styles.dialog}
          >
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
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { backgroundColor: `${colors.scrim}80` },
  layer: { flex: 1, pointerEvents: "box-none" },
  centered: { justifyContent: "center", padding: SPACING.lg },
  dialog: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 480,
    alignSelf: "center",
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
