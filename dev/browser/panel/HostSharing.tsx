import { Card } from "@/common/components/Card";
import { Row } from "@/common/components/Row";
import { Section } from "@/common/components/Section";
import { createId } from "@/common/utils/createId";
import { joinUri } from "@/platform/fileSystem";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import type { FakeField } from "../../fakes/fakeTextExpander";
import { chooseFiles, copyToCache } from "../browserFiles";
import { fetchSamplePdf } from "../sampleData";
import { usePreviewServices } from "./previewServices";

interface HostSharingProps {
  messageField: FakeField;
  showApp: () => void;
}

/** The text selection menu and the file manager. */
export function HostSharing({
  messageField,
  showApp,
}: HostSharingProps): ReactNode {
  const { platform, feedback } = usePreviewServices();
  const { device, fileSystem, clock } = platform;
  const text = useStore(messageField.store, (state) => state.text);

  // Writes the inbox file that the Kotlin Activity writes.
  const addQuickNote = async (): Promise<void> => {
    const uri = joinUri(
      fileSystem.storageDirectoryUri,
      `quick-note-inbox/${clock.getCurrentTime()}_${createId()}.txt`,
    );
    await fileSystem.writeBytes(uri, new TextEncoder().encode(text));
    device.foregroundChanges.emit(true);
    showApp();
  };
  const shareText = (): void => {
    device.shares.emit({ kind: "text", text });
    showApp();
  };
  const shareFiles = async (files: File[]): Promise<void> => {
    if (files.length === 0) return;
    device.shares.emit({
      kind: "files",
      files: await Promise.all(
        files.map((file) => copyToCache(fileSystem, file)),
      ),
    });
    showApp();
  };

  return (
    <>
      <Section title="Selection menu">
        <Card>
          <Row
            icon="note-plus-outline"
            title="Add to QuickNote"
            disabled={text === ""}
            onPress={() => feedback.runAction(addQuickNote)}
          />
          <Row
            icon="share-variant-outline"
            title="Share the message"
            disabled={text === ""}
            onPress={shareText}
          />
        </Card>
      </Section>
      <Section title="File manager">
        <Card>
          <Row
            icon="file-pdf-box"
            title="Share the sample PDF"
            onPress={() =>
              feedback.runAction(async () =>
                shareFiles([await fetchSamplePdf()]),
              )
            }
          />
          <Row
            icon="folder-outline"
            title="Share files from this computer"
            onPress={() =>
              feedback.runAction(async () =>
                shareFiles(await chooseFiles({ accept: "", multiple: true })),
              )
            }
          />
        </Card>
      </Section>
    </>
  );
}
