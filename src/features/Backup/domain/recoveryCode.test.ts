import { createHash } from "node:crypto";

import { webCryptography } from "../../../../dev/fakes/webCryptography";
import {
  deriveKeys,
  generateRecoveryCode,
  normalizeRecoveryCode,
} from "./recoveryCode";

const CODE = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

it("maps each random byte to one of 32 symbols", () => {
  const getRandomBytes = (byteCount) =>
    Uint8Array.from({ length: byteCount }, (_, index) => 224 + index);

  expect(generateRecoveryCode({ getRandomBytes })).toBe(CODE);
});

it.each([
  ["lower case", CODE.toLowerCase()],
  ["dashes", "0123-4567–89AB—CDEF-GHJK-MNPQ-RSTV-WXYZ"],
  ["whitespace", " 0123 4567 89AB CDEF\nGHJK MNPQ RSTV WXYZ\n"],
  ["O and l for 0 and 1", "Ol23456789ABCDEFGHJKMNPQRSTVWXYZ"],
])("normalizes a code with %s", (_description, input) => {
  expect(normalizeRecoveryCode(input)).toBe(CODE);
});

it("derives each key with its own label", async () => {
  const computeHash = (label) =>
    createHash("sha256").update(`longhand/${label}/v1:${CODE}`).digest("hex");

  const keys = await deriveKeys(webCryptography, CODE);

  expect({
    ...keys,
    encryptionKey: Buffer.from(keys.encryptionKey).toString("hex"),
  }).toEqual({
    installToken: computeHash("install-token"),
    encryptionKey: computeHash("encryption-key"),
    keyId: computeHash("key-id"),
  });
});
