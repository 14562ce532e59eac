import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/common/theme/metrics";

import { AppText } from "./AppText";

interface SectionProps {
  title: string;
  /** Drawn at the end of the title's line, such as a count. */
  detail?: string;
  children: ReactNode;
}

export function Section({ title, detail, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="label"
          color="primary"
          style={styles.title}
        >
          {title}
        </AppText>
        {detail ? (
          <AppText variant="label" color="secondaryText">
            {detail}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: {
    flexDirection: "row",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
});
