// TODO: not built yet.
export function ExcludedAppsScreen(): null {
  return null;
}
