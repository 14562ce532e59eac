// A released format version is frozen: see docs/backup-format.md.
import * as z from "zod/mini";

import { portableSettingsSchema } from "@/common/settings/settings";
import { MAX_FILE_SIZE_BYTES } from "@/features/Triggers/domain/entryFile";

export const ARCHIVE_FORMAT = "longhand-backup";
export const ENVELOPE_FORMAT = "longhand-encrypted-backup";
export const FORMAT_VERSION = 1;

export const DATA_PART_NAME = "data.json";
/** `data.json` is parsed in memory. */
export const MAX_DATA_PART_BYTES = 100 * 1024 * 1024;

export function getFilePartName(fileId: string): string {
  return `files/${fileId}`;
}

// The largest value that a `Date` holds.
const MAX_TIMESTAMP = 8.64e15;

const nonEmptyString = z.string().check(z.minLength(1));
const count = z.int().check(z.nonnegative());
const timestamp = count.check(z.maximum(MAX_TIMESTAMP));
const remainingUses = z.nullable(z.int().check(z.positive()));
const entryFields = { id: nonEmptyString, label: z.string(), remainingUses };

const entrySchema = z.discriminatedUnion("kind", [
  z.object({ ...entryFields, kind: z.literal("text"), text: z.string() }),
  z.object({ ...entryFields, kind: z.literal("link"), url: z.string() }),
  z.object({
    ...entryFields,
    kind: z.enum(["image", "pdf", "file"]),
    /** Null when the file was missing at the time of the backup. */
    fileId: z.nullable(z.string()),
    fileName: z.string(),
    mimeType: z.string(),
    sizeBytes: count,
  }),
]);

const triggerSchema = z.object({
  id: nonEmptyString,
  keyword: z.string(),
  categoryId: z.nullable(z.string()),
  favorite: z.boolean(),
  sortIndex: z.int(),
  useCount: count,
  lastUsedAt: z.nullable(timestamp),
  remainingUses,
  createdAt: timestamp,
  updatedAt: timestamp,
  entries: z.array(entrySchema).check(z.minLength(1)),
});

const fileSchema = z.object({
  // The id becomes part of a path.
  id: z.uuid(),
  sizeBytes: count.check(z.maximum(MAX_FILE_SIZE_BYTES)),
  sha256: z.string(),
});

/** What every version of `data.json` starts with. */
export const headerSchema = z.object({
  format: z.enum([ARCHIVE_FORMAT, ENVELOPE_FORMAT]),
  version: z.int(),
});

export const archiveDataSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  version: z.literal(FORMAT_VERSION),
  createdAt: timestamp,
  prefix: nonEmptyString,
  settings: portableSettingsSchema,
  categories: z.array(
    z.object({ id: nonEmptyString, name: nonEmptyString, sortIndex: z.int() }),
  ),
  triggers: z.array(triggerSchema),
  variables: z.array(
    z.object({ id: nonEmptyString, name: nonEmptyString, value: z.string() }),
  ),
  quickNotes: z.array(
    z.object({ id: nonEmptyString, text: z.string(), createdAt: timestamp }),
  ),
  files: z.array(fileSchema),
});

/** The `data.json` of a cloud backup. */
export const envelopeSchema = z.object({
  format: z.literal(ENVELOPE_FORMAT),
  version: z.literal(FORMAT_VERSION),
  /** Tells another recovery code apart from damaged ciphertext. */
  keyId: z.string(),
  ciphertext: z.string(),
});

export type ArchiveData = z.infer<typeof archiveDataSchema>;
export type ArchivedTrigger = z.infer<typeof triggerSchema>;
export type ArchivedEntry = z.infer<typeof entrySchema>;
export type ArchivedFile = z.infer<typeof fileSchema>;
export type Envelope = z.infer<typeof envelopeSchema>;
