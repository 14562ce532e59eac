// TODO: not built yet.
export function QuickNotesScreen(): null {
  return null;
}
