import { Button } from "@/common/components/Button";
import { Dialog } from "@/common/components/Dialog";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { PermissionSwitches } from "./PermissionSwitches";
import { usePreviewServices } from "./previewServices";

/** Stands in for whichever page of Android's settings the app opened. */
export function SystemSettings(): ReactNode {
  const { systemAccess, device } = usePreviewServices().platform;
  const openedPage = useStore(systemAccess.store, (state) => state.openedPage);
  if (!openedPage) return null;

  const returnToApp = (): void => {
    systemAccess.store.setState({ openedPage: null });
    device.foregroundChanges.emit(true);
  };
  return (
    <Dialog
      title={`Android settings: ${openedPage}`}
      onDismiss={returnToApp}
      actions={<Button label="Return to Longhand" onPress={returnToApp} />}
    >
      <PermissionSwitches />
    </Dialog>
  );
}
