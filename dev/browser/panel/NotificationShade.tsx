import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { Row } from "@/common/components/Row";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { usePreviewServices } from "./previewServices";

const MAX_ACTION_COUNT = 3;

export function NotificationShade(): ReactNode {
  const { textExpander } = usePreviewServices().platform;
  const { picker, message } = useStore(
    textExpander.store,
    (state) => state.notifications,
  );

  return [picker, message]
    .filter((notification) => notification !== undefined)
    .map(({ kind, requestId, title, body, actions }) => {
      const tapNotification = (actionId: string | null): void => {
        void textExpander.cancelNotification(kind);
        textExpander.emitEvent("onNotificationAction", { requestId, actionId });
      };
      return (
        <Card key={kind} testID="notification">
          <Row
            icon="bell-outline"
            title={title}
            description={body}
            onPress={() => tapNotification(null)}
          />
          <View style={styles.actions}>
            {actions.slice(0, MAX_ACTION_COUNT).map(({ id, label }) => (
              <Button
                key={id}
                variant="text"
                label={label}
                onPress={() => tapNotification(id)}
              />
            ))}
          </View>
        </Card>
      );
    });
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap" },
});
