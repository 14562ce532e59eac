// TODO: not built yet.
export function TriggerEditorScreen(): null {
  return null;
}
