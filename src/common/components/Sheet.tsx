import { type ReactNode, use, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, View } from "react-native";
import ActionSheet, { type ActionSheetRef } from "react-native-actions-sheet";

import { SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

import { AppLockedContext } from "./AppLockedContext";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Laid out edge to edge, as `Row` expects. */
  children: ReactNode;
}

/**
 * A bottom sheet, open while mounted. It has its own window, which covers
 * dialogs and snackbars: close it before showing one. Keep a draft in the
 * parent, because `children` unmount while the app is locked.
 */
export function Sheet(props: SheetProps): ReactNode {
  return use(AppLockedContext) ? null : <SheetContent {...props} />;
}

function SheetContent({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheetRef = useRef<ActionSheetRef>(null);
  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.show();
  }, []);

  return (
    <ActionSheet
      ref={sheetRef}
      disableElevation
      defaultOverlayOpacity={0.5}
      backdropProps={{ role: "button", "aria-label": t("close") }}
      containerStyle={styles.sheet}
      onClose={onClose}
    >
      <View testID="sheet" style={styles.body}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton icon="close" label={t("close")} onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
    </ActionSheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: {
    borderTopLeftRadius: SPACING.xl,
    borderTopRightRadius: SPACING.xl,
    backgroundColor: colors.background,
  },
  body: { flexShrink: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.md,
  },
  title: { flex: 1 },
  content: { paddingBottom: SPACING.lg },
}));
