// TODO: not built yet.
export function BackupScreen(): null {
  return null;
}
