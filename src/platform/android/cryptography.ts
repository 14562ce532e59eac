import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from "expo-crypto";

import type { Cryptography } from "../cryptography";

export function createAndroidCryptography(): Cryptography {
  return {
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    computeSha256: async (bytes) =>
      new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes.slice())),
    encrypt: async (key, plaintext, additionalData) => {
      const sealedData = await aesEncryptAsync(
        plaintext,
        await AESEncryptionKey.import(key),
        { additionalData },
      );
      return sealedData.combined();
    },
    decrypt: async (key, sealedData, additionalData) =>
      aesDecryptAsync(
        AESSealedData.fromCombined(sealedData),
        await AESEncryptionKey.import(key),
        { additionalData },
      ),
  };
}
