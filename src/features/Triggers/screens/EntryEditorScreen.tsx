// TODO: not built yet.
export function EntryEditorScreen(): null {
  return null;
}
