export type TriggerDraftStore = object;

// TODO: not built yet.
export function createTriggerDraftStore(): TriggerDraftStore {
  return {};
}
