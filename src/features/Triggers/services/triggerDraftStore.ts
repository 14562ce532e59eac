import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import { createId } from "@/common/utils/createId";

import type { Entry, TriggerDraft } from "../domain/models";
import { rebaseDraft } from "./rebaseDraft";

interface DraftState {
  /** The last stored version, or the initial values of a new trigger. */
  base: TriggerDraft;
  draft: TriggerDraft;
}

/** The unsaved state of one Trigger editor. */
export interface DraftSession {
  store: StoreApi<DraftState>;
  updateDraft: (fields: Partial<TriggerDraft>) => void;
  /** Replaces the entry with the same id, or appends `entry`. */
  saveEntry: (entry: Entry) => void;
  deleteEntry: (entryId: string) => void;
  /** Call when the stored trigger changes while the editor is open. */
  mergeStoredTrigger: (stored: TriggerDraft) => void;
}

/** Hands a Trigger editor's session to the Entry editor that it opens. */
export type TriggerDraftStore = StoreApi<{ session: DraftSession | null }>;

export function createTriggerDraftStore(): TriggerDraftStore {
  return createStore<{ session: DraftSession | null }>(() => ({
    session: null,
  }));
}

export function createTextEntry(text = ""): Entry {
  return { id: createId(), kind: "text", text, label: "", remainingUses: null };
}

export function isBlankEntry(entry: Entry): boolean {
  return entry.kind === "text" && entry.text === "";
}

/** The entry that the Trigger editor edits in place, if the draft has one. */
export function findSoleTextEntry({
  entries,
}: TriggerDraft): (Entry & { kind: "text" }) | null {
  const [entry] = entries;
  return entries.length === 1 && entry?.kind === "text" ? entry : null;
}

export function hasUnsavedChanges({ base, draft }: DraftState): boolean {
  return (
    draft.keyword !== base.keyword ||
    draft.categoryId !== base.categoryId ||
    draft.favorite !== base.favorite ||
    draft.remainingUses !== base.remainingUses ||
    draft.entries.length !== base.entries.length ||
    draft.entries.some((entry, index) => !shallow(entry, base.entries[index]))
  );
}

export function createDraftSession(initialDraft: TriggerDraft): DraftSession {
  const store = createStore<DraftState>(() => ({
    base: initialDraft,
    draft: initialDraft,
  }));
  const getEntries = (): readonly Entry[] => store.getState().draft.entries;

  const updateDraft: DraftSession["updateDraft"] = (fields) => {
    const draft = { ...store.getState().draft, ...fields };
    // A trigger has at least one entry, so the editor always offers one.
    if (draft.entries.length === 0) draft.entries = [createTextEntry()];
    store.setState({ draft });
  };

  return {
    store,
    updateDraft,
    saveEntry: (entry) => {
      const entries = [...getEntries()];
      const index = entries.findIndex(({ id }) => id === entry.id);
      entries[index === -1 ? entries.length : index] = entry;
      updateDraft({ entries });
    },
    deleteEntry: (entryId) =>
      updateDraft({ entries: getEntries().filter(({ id }) => id !== entryId) }),
    mergeStoredTrigger: (stored) => {
      const { base, draft } = store.getState();
      updateDraft(rebaseDraft(base, draft, stored));
      store.setState({ base: stored });
    },
  };
}
