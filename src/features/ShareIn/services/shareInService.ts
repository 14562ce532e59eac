import { createStore, type StoreApi } from "zustand/vanilla";

import type { CoreServices } from "@/common/services/coreServices";
import { createId } from "@/common/utils/createId";
import type { Entry } from "@/features/Triggers/domain/models";
import type { EntryFiles } from "@/features/Triggers/services/entryFiles";
import type { ExternalFile } from "@/platform/filePicker";
import type { SharedContent } from "@/platform/shareReceiver";

import {
  createSharedEntry,
  parseSharedText,
  type Share,
  type ShareContents,
  type ShareFailure,
} from "../domain/share";

export interface ShareInService {
  /** The shares that are neither saved nor discarded, oldest first. */
  store: StoreApi<{ shares: readonly Share[] }>;
  /** Queues the share at once; resolves when its files are in storage. */
  receiveShare: (content: SharedContent) => Promise<void>;
  removeShare: (shareId: string) => void;
}

export function createShareInService({
  platform,
  entryFiles,
}: CoreServices & { entryFiles: EntryFiles }): ShareInService {
  const store: ShareInService["store"] = createStore(() => ({ shares: [] }));
  entryFiles.registerDraft(() =>
    store.getState().shares.flatMap(({ contents }) => contents?.entries ?? []),
  );

  const storeFiles = async (files: ExternalFile[]): Promise<ShareContents> => {
    const entries: Entry[] = [];
    const failures: ShareFailure[] = [];
    for (const file of files) {
      const result = await entryFiles
        .storeFile(file)
        .catch((error: unknown) => {
          platform.crashReporter.reportError(error);
          return { status: "unreadable" } as const;
        });
      if (result.status === "stored")
        entries.push(createSharedEntry(result.content));
      else failures.push({ error: result.status, fileName: file.name });
    }
    return { entries, failures };
  };

  const readContents = async (
    content: SharedContent,
  ): Promise<ShareContents> => {
    if (content.kind === "text") return parseSharedText(content.text);
    // Copied at once: the sender's permission to read them does not last.
    if (content.kind === "files" && content.files.length > 0)
      return storeFiles(content.files);
    return { entries: [], failures: [{ error: "unreadable" }] };
  };

  const receiveShare = async (content: SharedContent): Promise<void> => {
    const id = createId();
    store.setState(({ shares }) => ({
      shares: [...shares, { id, contents: null }],
    }));
    const contents = await readContents(content);
    store.setState(({ shares }) => ({
      shares: shares.map((share) =>
        share.id === id ? { id, contents } : share,
      ),
    }));
  };

  return {
    store,
    receiveShare,
    removeShare: (shareId) =>
      store.setState(({ shares }) => ({
        shares: shares.filter(({ id }) => id !== shareId),
      })),
  };
}
