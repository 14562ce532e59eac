import type { Cryptography } from "@/platform/cryptography";

const IV_LENGTH = 12;

function getRandomBytes(byteCount: number): Uint8Array<ArrayBuffer> {
  return crypto.getRandomValues(new Uint8Array(byteCount));
}

export async function computeSha256(bytes: Uint8Array): Promise<Uint8Array> {
  return new Uint8Array(await crypto.subtle.digest("SHA-256", bytes.slice()));
}

function importKey(key: Uint8Array): Promise<CryptoKey> {
  return crypto.subtle.importKey("raw", key.slice(), "AES-GCM", false, [
    "encrypt",
    "decrypt",
  ]);
}

const encrypt: Cryptography["encrypt"] = async (
  key,
  plaintext,
  additionalData,
) => {
  const iv = getRandomBytes(IV_LENGTH);
  const parameters = {
    name: "AES-GCM",
    iv,
    additionalData: additionalData.slice(),
  };
  const ciphertext = await crypto.subtle.encrypt(
    parameters,
    await importKey(key),
    plaintext.slice(),
  );
  const sealedData = new Uint8Array(IV_LENGTH + ciphertext.byteLength);
  sealedData.set(iv);
  sealedData.set(new Uint8Array(ciphertext), IV_LENGTH);
  return sealedData;
};

/** Real cryptography for Node, where expo-crypto has no implementation. */
export const webCryptography: Cryptography = {
  getRandomBytes,
  computeSha256,
  encrypt,
  encryptToBase64: async (key, plaintext, additionalData) =>
    Buffer.from(await encrypt(key, plaintext, additionalData)).toString(
      "base64",
    ),
  decrypt: async (key, sealedData, additionalData) => {
    const bytes =
      typeof sealedData === "string"
        ? new Uint8Array(Buffer.from(sealedData, "base64"))
        : sealedData;
    const parameters = {
      name: "AES-GCM",
      iv: bytes.slice(0, IV_LENGTH),
      additionalData: additionalData.slice(),
    };
    return new Uint8Array(
      await crypto.subtle.decrypt(
        parameters,
        await importKey(key),
        bytes.slice(IV_LENGTH),
      ),
    );
  },
};
