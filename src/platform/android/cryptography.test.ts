import { aesDecryptAsync, aesEncryptAsync } from "expo-crypto";

import { createAndroidCryptography } from "./cryptography";

// The library's own mock has no AES; a browser test checks a known answer.
jest.mock("expo-crypto", () => ({
  AESEncryptionKey: { import: async (bytes) => ({ keyBytes: bytes }) },
  AESSealedData: { fromCombined: (bytes) => ({ combinedBytes: bytes }) },
  aesEncryptAsync: jest.fn(async () => ({
    combined: async (encoding) =>
      encoding === "base64" ? "AQID" : new Uint8Array(),
  })),
  aesDecryptAsync: jest.fn(),
}));

const key = new Uint8Array(32);
const bytes = Uint8Array.of(1, 2, 3);
const additionalData = Uint8Array.of(9);

it("encrypts with the key and the additional data", async () => {
  await createAndroidCryptography().encrypt(key, bytes, additionalData);
  expect(aesEncryptAsync).toHaveBeenCalledWith(
    bytes,
    { keyBytes: key },
    { additionalData },
  );
});

it("lets the library encode base64", async () => {
  const { encryptToBase64 } = createAndroidCryptography();
  expect(await encryptToBase64(key, bytes, additionalData)).toBe("AQID");
});

it("decrypts the combined form with the key and the additional data", async () => {
  await createAndroidCryptography().decrypt(key, bytes, additionalData);
  expect(aesDecryptAsync).toHaveBeenCalledWith(
    { combinedBytes: bytes },
    { keyBytes: key },
    { additionalData },
  );
});
