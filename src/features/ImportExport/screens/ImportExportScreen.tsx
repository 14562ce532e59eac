// TODO: not built yet.
export function ImportExportScreen(): null {
  return null;
}
