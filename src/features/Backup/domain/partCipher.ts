import type { Cryptography } from "@/platform/cryptography";

import {
  DATA_PART_NAME,
  type Envelope,
  ENVELOPE_FORMAT,
  FORMAT_VERSION,
} from "./archiveFormat";
import { BackupError } from "./backupError";
import type { BackupKeys } from "./recoveryCode";

/** The 12-byte IV and the 16-byte tag. */
export const ENCRYPTION_OVERHEAD_BYTES = 28;

/** Each part authenticates its own name, so parts cannot be swapped. */
export interface PartCipher {
  encryptPart: (partName: string, bytes: Uint8Array) => Promise<Uint8Array>;
  decryptPart: (partName: string, bytes: Uint8Array) => Promise<Uint8Array>;
  sealEnvelope: (dataPart: Uint8Array) => Promise<Envelope>;
  openEnvelope: (envelope: Envelope) => Promise<Uint8Array>;
}

export function createPartCipher(
  cryptography: Cryptography,
  { encryptionKey, keyId }: BackupKeys,
): PartCipher {
  const encoder = new TextEncoder();
  const decryptPart = (
    partName: string,
    sealedData: Uint8Array | string,
  ): Promise<Uint8Array> =>
    cryptography
      .decrypt(encryptionKey, sealedData, encoder.encode(partName))
      .catch(() => {
        throw new BackupError("damaged", `${partName} fails authentication`);
      });

  return {
    encryptPart: (partName, bytes) =>
      cryptography.encrypt(encryptionKey, bytes, encoder.encode(partName)),
    decryptPart,
    sealEnvelope: async (dataPart) => ({
      format: ENVELOPE_FORMAT,
      version: FORMAT_VERSION,
      keyId,
      ciphertext: await cryptography.encryptToBase64(
        encryptionKey,
        dataPart,
        encoder.encode(DATA_PART_NAME),
      ),
    }),
    openEnvelope: async (envelope) => {
      if (envelope.keyId !== keyId)
        throw new BackupError("wrongCode", "keyId belongs to another code");
      return decryptPart(DATA_PART_NAME, envelope.ciphertext);
    },
  };
}
