import * as z from "zod/mini";
import type { StoreApi } from "zustand/vanilla";

import { createPersistedStore } from "@/common/settings/persistedStore";
import type { TriggersChangedEvent } from "@/features/Triggers/services/library";

import type { BackupDependencies } from "./backupDependencies";

export const REMINDER_DELAY_DAYS = 14;
const REMINDER_DELAY_MS = REMINDER_DELAY_DAYS * 24 * 60 * 60 * 1000;

const reminderSchema = z.object({
  /** Null while every change is in a backup. */
  dueAt: z.catch(z.nullable(z.number()), null),
});

export interface BackupReminder {
  store: StoreApi<z.infer<typeof reminderSchema>>;
  /** Postpones the reminder by another `REMINDER_DELAY_DAYS`. */
  dismissReminder: () => Promise<void>;
  /**
   * Call when the data is read for a backup, and call the result, which never
   * rejects, once that backup is stored. Changes in between stay pending.
   */
  trackBackup: () => (createdAt: number) => Promise<void>;
}

/** An expansion rewrites its trigger too, but is not worth a reminder. */
function isUsageUpdate(event: TriggersChangedEvent): boolean {
  const { addedTriggers, removedTriggers } = event;
  return addedTriggers.some(({ id, useCount }, index) => {
    const previous = removedTriggers[index];
    return previous?.id === id && previous.useCount !== useCount;
  });
}

export async function createBackupReminder(
  dependencies: BackupDependencies,
): Promise<BackupReminder> {
  const { platform, settings, library, variables, quickNotes } = dependencies;
  const { clock, crashReporter, keyValueStorage } = platform;
  const reminder = createPersistedStore(
    keyValueStorage,
    "backupReminder",
    reminderSchema,
  );
  await reminder.load();
  let changeCount = 0;

  const scheduleReminder = (): Promise<void> =>
    reminder.update({ dueAt: clock.getCurrentTime() + REMINDER_DELAY_MS });
  const recordChange = (): void => {
    changeCount += 1;
    if (reminder.store.getState().dueAt === null)
      scheduleReminder().catch(crashReporter.reportError);
  };
  library.onTriggersChanged((event) => {
    if (!isUsageUpdate(event)) recordChange();
  });
  variables.store.subscribe(recordChange);
  quickNotes.store.subscribe(recordChange);

  return {
    store: reminder.store,
    dismissReminder: scheduleReminder,
    trackBackup: () => {
      const changeCountAtStart = changeCount;
      return async (createdAt) => {
        const previousBackupAt = settings.store.getState().lastBackupAt ?? 0;
        await Promise.all([
          settings.update({
            lastBackupAt: Math.max(createdAt, previousBackupAt),
          }),
          changeCount === changeCountAtStart
            ? reminder.update({ dueAt: null })
            : scheduleReminder(),
        ]).catch(crashReporter.reportError);
      };
    },
  };
}
