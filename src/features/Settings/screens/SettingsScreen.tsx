// TODO: not built yet.
export function SettingsScreen(): null {
  return null;
}
