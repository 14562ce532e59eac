// TODO: not built yet.
export function ImportPreviewScreen(): null {
  return null;
}
