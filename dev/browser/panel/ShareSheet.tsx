import { Button } from "@/common/components/Button";
import { Dialog } from "@/common/components/Dialog";
import { Row } from "@/common/components/Row";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { downloadFile } from "../browserFiles";
import { usePreviewServices } from "./previewServices";

/** The system share sheet, whose one target is the browser's downloads. */
export function ShareSheet(): ReactNode {
  const { platform, feedback } = usePreviewServices();
  const { textExpander, fileSystem } = platform;
  const request = useStore(textExpander.store, (state) => state.shareRequest);
  if (!request) return null;

  const { requestId, uri, mimeType } = request;
  const name = decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1));
  const closeSheet = (): void =>
    textExpander.store.setState({ shareRequest: null });
  const chooseTarget = async (): Promise<void> => {
    closeSheet();
    textExpander.emitEvent("onShareTargetChosen", { requestId });
    await downloadFile(fileSystem, { uri, name, mimeType });
  };

  return (
    <Dialog
      title="System share sheet"
      onDismiss={closeSheet}
      actions={
        <>
          <Button variant="text" label="Cancel" onPress={closeSheet} />
          <Button
            label="Send to Downloads"
            onPress={() => feedback.runAction(chooseTarget)}
          />
        </>
      }
    >
      <Row icon="file-outline" title={name} description={mimeType} />
    </Dialog>
  );
}
