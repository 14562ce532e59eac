import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { ModalLayer } from "@/common/components/ModalLayer";
import { ScrollContent } from "@/common/components/ScrollContent";
import { SPACING } from "@/common/theme/metrics";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { HostField } from "./HostField";
import { HostOverlays } from "./HostOverlays";
import { HostSharing } from "./HostSharing";
import { NotificationShade } from "./NotificationShade";
import { usePreviewServices } from "./previewServices";
import { ShareSheet } from "./ShareSheet";
import { SystemSettings } from "./SystemSettings";

/** Another app on the simulated phone, with the system surfaces above it. */
export function HostApp({ showApp }: { showApp: () => void }): ReactNode {
  const { textExpander } = usePreviewServices().platform;
  const [messageField] = useState(() => textExpander.createField());
  const [passwordField] = useState(() =>
    textExpander.createField({ isPassword: true }),
  );

  return (
    <ModalLayer>
      <ScrollContent>
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText variant="title">New message</AppText>
            <AppText variant="secondary" color="secondaryText">
              A simulated app. Type a keyword below.
            </AppText>
          </View>
          <Button
            variant="tonal"
            label="Clear"
            onPress={() =>
              messageField.replaceRange(
                0,
                messageField.store.getState().text.length,
                "",
              )
            }
          />
        </View>
        <NotificationShade />
        <HostField label="Host message" field={messageField} />
        <HostField label="Host password" field={passwordField} isPassword />
        <HostSharing messageField={messageField} showApp={showApp} />
      </ScrollContent>
      <HostOverlays />
      <ShareSheet />
      <SystemSettings />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: SPACING.xl,
  },
  titles: { flex: 1 },
});
