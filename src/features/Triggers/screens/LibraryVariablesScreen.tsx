// TODO: not built yet.
export function LibraryVariablesScreen(): null {
  return null;
}
