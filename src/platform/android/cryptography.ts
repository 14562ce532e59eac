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

async function sealData(
  key: Uint8Array,
  plaintext: Uint8Array,
  additionalData: Uint8Array,
): Promise<AESSealedData> {
  return aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
    additionalData,
  });
}

export function createAndroidCryptography(): Cryptography {
  return {
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    computeSha256: async (bytes) =>
      new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes.slice())),
    encrypt: async (key, plaintext, additionalData) =>
      (await sealData(key, plaintext, additionalData)).combined(),
    encryptToBase64: async (key, plaintext, additionalData) =>
      (await sealData(key, plaintext, additionalData)).combined("base64"),
    decrypt: async (key, sealedData, additionalData) =>
      aesDecryptAsync(
        AESSealedData.fromCombined(sealedData),
        await AESEncryptionKey.import(key),
        { additionalData },
      ),
  };
}
