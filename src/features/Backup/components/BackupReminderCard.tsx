// TODO: not built yet.
export function BackupReminderCard(): null {
  return null;
}
