import * as z from "zod/mini";
import type { StoreApi } from "zustand/vanilla";

import { createPersistedStore } from "@/common/settings/persistedStore";

import { BackupError } from "../domain/backupError";
import { createPartCipher, type PartCipher } from "../domain/partCipher";
import { deriveKeys, generateRecoveryCode } from "../domain/recoveryCode";
import type { StoredBackup } from "../domain/storedBackup";
import { type BackupApi, createBackupApi } from "./backupApi";
import type { BackupDependencies } from "./backupDependencies";

const accountSchema = z.object({
  recoveryCode: z.catch(z.nullable(z.string()), null),
  /** Whether the user has said that the code is kept off this device. */
  isCodeSaved: z.catch(z.boolean(), false),
});

export interface CurrentCode {
  code: string;
  backupCount: number;
}

/** The recovery code, and the server access and cipher that derive from it. */
export interface CloudAccount {
  store: StoreApi<z.infer<typeof accountSchema>>;
  /** Stores a new code before resolving, so that the user only ever sees one. */
  getOrCreateCode: () => Promise<string>;
  markCodeSaved: () => Promise<void>;
  /**
   * Adopts a normalized `code`, or rejects as `wrongCode` when it has no
   * backups. Calls `confirmSwitch` first when the current code has backups.
   * Resolves to whether `code` is now the current one.
   */
  enterCode: (
    code: string,
    confirmSwitch: (current: CurrentCode) => Promise<boolean>,
    signal?: AbortSignal,
  ) => Promise<boolean>;
  /** Newest first; empty when there is no code or no server. */
  listBackups: () => Promise<StoredBackup[]>;
  createApi: (code: string) => Promise<BackupApi>;
  createCipher: (code: string) => Promise<PartCipher>;
}

export async function createCloudAccount({
  platform,
  premium,
}: BackupDependencies): Promise<CloudAccount> {
  const { cryptography, secureStorage } = platform;
  const account = createPersistedStore(
    secureStorage,
    "cloudAccount",
    accountSchema,
  );
  await account.load();

  const createApi = async (code: string): Promise<BackupApi> => {
    const { apiUrl } = platform;
    if (apiUrl === null) throw new Error("platform.apiUrl is null");
    const { receipt } = premium.store.getState();
    if (receipt === null)
      throw new BackupError("premiumRequired", "receipt is null");
    const { installToken } = await deriveKeys(cryptography, code);
    return createBackupApi(platform, { apiUrl, installToken, receipt });
  };
  const listBackupsOfCode = async (
    code: string,
    signal?: AbortSignal,
  ): Promise<StoredBackup[]> => (await createApi(code)).listBackups({ signal });

  return {
    store: account.store,
    createApi,
    createCipher: async (code) =>
      createPartCipher(cryptography, await deriveKeys(cryptography, code)),
    getOrCreateCode: async () => {
      const storedCode = account.store.getState().recoveryCode;
      if (storedCode !== null) return storedCode;
      const recoveryCode = generateRecoveryCode(cryptography);
      await account.update({ recoveryCode });
      return recoveryCode;
    },
    markCodeSaved: () => account.update({ isCodeSaved: true }),
    enterCode: async (code, confirmSwitch, signal) => {
      const currentCode = account.store.getState().recoveryCode;
      if ((await listBackupsOfCode(code, signal)).length === 0)
        throw new BackupError("wrongCode", "the code has no backups");
      if (currentCode !== null && currentCode !== code) {
        const backupCount = (await listBackupsOfCode(currentCode, signal))
          .length;
        if (
          backupCount > 0 &&
          !(await confirmSwitch({ code: currentCode, backupCount }))
        )
          return false;
      }
      await account.update({ recoveryCode: code, isCodeSaved: true });
      return true;
    },
    listBackups: async () => {
      const { recoveryCode } = account.store.getState();
      if (recoveryCode === null || platform.apiUrl === null) return [];
      return listBackupsOfCode(recoveryCode);
    },
  };
}
