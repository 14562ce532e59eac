import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { useServices } from "@/common/services/useServices";
import { SPACING } from "@/common/theme/metrics";

import { splitRecoveryCode } from "../domain/recoveryCode";

// Half a character. It grows with the font, or the groups would run together.
const GROUP_PADDING = 6;

export function RecoveryCodeCard({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const { platform, feedback } = useServices();
  const { fontScale } = useWindowDimensions();
  const groups = splitRecoveryCode(code);

  const copyCode = (): void =>
    feedback.runAction(async () => {
      await platform.clipboard.setText(groups.join("-"));
      feedback.showMessage(t("copied"));
    });

  return (
    <Card style={styles.card}>
      <View testID="recovery-code" style={styles.groups}>
        {groups.map((group, index) => (
          <AppText
            key={index}
            // Spaces make TalkBack spell the group out.
            aria-label={Array.from(group).join(" ")}
            variant="keyword"
            color="primary"
            style={[
              styles.group,
              { paddingHorizontal: GROUP_PADDING * fontScale },
            ]}
          >
            {group}
          </AppText>
        ))}
      </View>
      <Button
        variant="text"
        icon="content-copy"
        label={t("copy")}
        onPress={copyCode}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  groups: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  // Four groups a line; at a large font scale they wrap sooner.
  group: {
    minWidth: "24.5%",
    fontSize: 21,
    lineHeight: 36,
    textAlign: "center",
  },
});
