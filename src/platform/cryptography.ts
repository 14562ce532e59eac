export interface Cryptography {
  getRandomBytes: (byteCount: number) => Uint8Array;
  computeSha256: (bytes: Uint8Array) => Promise<Uint8Array>;
  /** AES-256-GCM. The result is a random 12-byte IV, the ciphertext and a 16-byte tag. */
  encrypt: (
    key: Uint8Array,
    plaintext: Uint8Array,
    additionalData: Uint8Array,
  ) => Promise<Uint8Array>;
  /** As `encrypt`. Encodes natively, because base64 in JS is slow on Hermes. */
  encryptToBase64: (
    key: Uint8Array,
    plaintext: Uint8Array,
    additionalData: Uint8Array,
  ) => Promise<string>;
  /**
   * Takes the result of `encrypt` or `encryptToBase64`. Rejects when `key`,
   * `sealedData` or `additionalData` fails authentication.
   */
  decrypt: (
    key: Uint8Array,
    sealedData: Uint8Array | string,
    additionalData: Uint8Array,
  ) => Promise<Uint8Array>;
}
