import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/common/theme/metrics";

import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";

interface EmptyStateProps {
  /** An icon name, or a drawing. */
  picture: IconName | Exclude<ReactNode, string>;
  title: string;
  message: string;
  /** The buttons. */
  children?: ReactNode;
}

/** Fills its parent, which should scroll. Also serves no-results and error states. */
export function EmptyState({
  picture,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {typeof picture === "string" ? (
        <IconTile name={picture as IconName} size={80} />
      ) : (
        picture
      )}
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.lg,
  },
  title: { marginTop: SPACING.xl, textAlign: "center" },
  message: { maxWidth: 300, marginTop: SPACING.xs, textAlign: "center" },
  actions: { minWidth: 180, marginTop: SPACING.lg, gap: SPACING.xs },
});
