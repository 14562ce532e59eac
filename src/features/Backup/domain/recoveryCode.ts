import * as z from "zod/mini";

import type { Cryptography } from "@/platform/cryptography";

// Crockford's base 32, which has no I, L, O or U: 32 symbols hold 160 bits.
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const RECOVERY_CODE_LENGTH = 32;

export interface BackupKeys {
  installToken: string;
  encryptionKey: Uint8Array;
  keyId: string;
}

export function generateRecoveryCode(cryptography: Cryptography): string {
  // 256 is a multiple of 32, so the remainder is unbiased.
  return Array.from(cryptography.getRandomBytes(RECOVERY_CODE_LENGTH), (byte) =>
    ALPHABET.charAt(byte % ALPHABET.length),
  ).join("");
}

/** Ignores case, spaces and dashes, and reads O as 0, and I and L as 1. */
export function normalizeRecoveryCode(input: string): string {
  return input
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
}

export function splitRecoveryCode(code: string): string[] {
  return code.match(/.{4}/g) ?? [];
}

/** The server learns `installToken` and `keyId`; neither reveals the key. */
export async function deriveKeys(
  cryptography: Cryptography,
  code: string,
): Promise<BackupKeys> {
  const deriveBytes = (label: string): Promise<Uint8Array> =>
    cryptography.computeSha256(
      new TextEncoder().encode(`longhand/${label}/v1:${code}`),
    );
  return {
    installToken: z.util.uint8ArrayToHex(await deriveBytes("install-token")),
    encryptionKey: await deriveBytes("encryption-key"),
    keyId: z.util.uint8ArrayToHex(await deriveBytes("key-id")),
  };
}
