import type { BackupDependencies } from "./backupDependencies";
import type { BackupReminder } from "./backupReminder";
import type { CloudAccount } from "./cloudAccount";
import type { Snapshots } from "./snapshots";

/** What a backup or a restore works with. */
export interface BackupContext extends BackupDependencies {
  account: CloudAccount;
  reminder: BackupReminder;
  snapshots: Snapshots;
}
