// TODO: not built yet.
export function LockSettingsScreen(): null {
  return null;
}
