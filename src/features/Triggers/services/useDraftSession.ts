import { useEffect, useState } from "react";

import type { RootRoutes } from "@/common/navigation/routes";
import { useServices } from "@/common/services/useServices";
import { createId } from "@/common/utils/createId";

import {
  createDraftSession,
  createTextEntry,
  type DraftSession,
} from "./triggerDraftStore";

/** Starts a session that follows the stored trigger while the caller is mounted. */
export function useDraftSession(
  params: RootRoutes["TriggerEditor"],
): DraftSession {
  const { library, entryFiles } = useServices();
  const [session] = useState(() => {
    const { triggers, prefix } = library.store.getState();
    const id = params?.triggerId ?? createId();
    return createDraftSession(
      triggers.get(id) ?? {
        id,
        keyword: prefix,
        categoryId: params?.categoryId ?? null,
        favorite: params?.favorite ?? false,
        remainingUses: null,
        entries: [createTextEntry(params?.initialText)],
      },
    );
  });

  useEffect(
    () =>
      library.onTriggersChanged(({ addedTriggers }) => {
        const { draft } = session.store.getState();
        const stored = addedTriggers.find(({ id }) => id === draft.id);
        if (stored) session.mergeStoredTrigger(stored);
      }),
    [library, session],
  );
  useEffect(
    () =>
      entryFiles.registerDraft(() => session.store.getState().draft.entries),
    [entryFiles, session],
  );
  return session;
}
