import { Button } from "@/common/components/Button";
import { SPACING } from "@/common/theme/metrics";
import { ListOverlayView } from "@/features/Expansion/components/ListOverlayView";
import { OverlayCard } from "@/features/Expansion/components/OverlayCard";
import { PromptsDialog } from "@/features/Expansion/components/PromptsDialog";
import type { OverlayAction } from "@/platform/overlayModel";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { HostField } from "./HostField";
import { usePreviewServices } from "./previewServices";

/** Draws the view models that Kotlin draws on a phone. */
export function HostOverlays(): ReactNode {
  const { textExpander } = usePreviewServices().platform;
  const { overlays, helperField } = useStore(textExpander.store);
  const { list, prompts, helper } = overlays;
  const sendAction = (action: OverlayAction): void =>
    textExpander.emitEvent("onOverlayAction", action);
  const closeHelper = (type: "confirm" | "dismiss"): void => {
    if (helper && helperField)
      sendAction({
        requestId: helper.requestId,
        type,
        values: [helperField.store.getState().text],
      });
  };

  return (
    <View style={styles.layer}>
      {helper?.kind === "helper" && helperField && (
        <OverlayCard key={helper.requestId} model={helper}>
          <View style={styles.helper}>
            <HostField
              autoFocus
              label={helper.fields[0]?.label ?? ""}
              field={helperField}
            />
            <View style={styles.actions}>
              <Button
                variant="text"
                label={helper.dismissLabel}
                onPress={() => closeHelper("dismiss")}
              />
              <Button
                label={helper.confirmLabel}
                onPress={() => closeHelper("confirm")}
              />
            </View>
          </View>
        </OverlayCard>
      )}
      {list?.kind === "list" && (
        <ListOverlayView model={list} onAction={sendAction} />
      )}
      {prompts?.kind === "prompts" && (
        <PromptsDialog
          key={prompts.requestId}
          model={prompts}
          onAction={sendAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.md,
    gap: SPACING.sm,
  },
  helper: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: 0 },
  actions: {
    flexDirection: "row",
    justifyContent: "flex-end",
    gap: SPACING.sm,
  },
});
