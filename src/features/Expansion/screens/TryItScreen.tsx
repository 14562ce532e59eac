// TODO: not built yet.
export function TryItScreen(): null {
  return null;
}
