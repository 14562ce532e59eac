import { normalizeKeyword } from "@/common/utils/text";
import { validateKeywordFormat } from "@/features/Triggers/domain/keyword";

import {
  type ArchiveData,
  archiveDataSchema,
  type Envelope,
  ENVELOPE_FORMAT,
  envelopeSchema,
  FORMAT_VERSION,
  headerSchema,
} from "./archiveFormat";
import { BackupError } from "./backupError";

export function encodeDataPart(content: ArchiveData | Envelope): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(content));
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch {
    // A SyntaxError quotes the content, so it is not kept as the cause.
    throw new BackupError("damaged", "data.json is not JSON");
  }
}

function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

/** The constraints that span rows, which the schema cannot express. */
function isConsistent(data: ArchiveData): boolean {
  const { prefix, triggers, categories, variables, quickNotes, files } = data;
  const entries = triggers.flatMap((trigger) => trigger.entries);
  const categoryIds = new Set(categories.map(({ id }) => id));
  const fileIds = new Set(files.map(({ id }) => id));
  return (
    [triggers, entries, categories, variables, quickNotes, files].every(
      (rows) => hasUniqueValues(rows.map(({ id }) => id)),
    ) &&
    [categories, variables].every((rows) =>
      hasUniqueValues(rows.map(({ name }) => name)),
    ) &&
    hasUniqueValues(triggers.map(({ keyword }) => normalizeKeyword(keyword))) &&
    triggers.every(
      ({ keyword, categoryId }) =>
        validateKeywordFormat(keyword, prefix) === null &&
        (categoryId === null || categoryIds.has(categoryId)),
    ) &&
    entries.every(
      (entry) =>
        !("fileId" in entry) ||
        entry.fileId === null ||
        fileIds.has(entry.fileId),
    )
  );
}

/** Validates the bytes of a `data.json`, plain or encrypted. */
export function decodeDataPart(bytes: Uint8Array): ArchiveData | Envelope {
  const json = parseJson(bytes);
  const header = headerSchema.safeParse(json).data;
  if (!header)
    throw new BackupError("notABackup", "data.json has no known format");
  if (header.version > FORMAT_VERSION) {
    throw new BackupError(
      "newerFormat",
      `version ${header.version} exceeds FORMAT_VERSION ${FORMAT_VERSION}`,
    );
  }

  const schema =
    header.format === ENVELOPE_FORMAT ? envelopeSchema : archiveDataSchema;
  const content = schema.safeParse(json).data;
  if (!content)
    throw new BackupError("damaged", "data.json does not match its schema");
  if (content.format !== ENVELOPE_FORMAT && !isConsistent(content))
    throw new BackupError("damaged", "data.json has conflicting rows");
  return content;
}
