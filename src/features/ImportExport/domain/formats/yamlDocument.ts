import { FAILSAFE_SCHEMA, loadAll, mergeTag, YAMLException } from "js-yaml";

import { ImportError } from "../importError";
import { enforceLimit } from "../limits";

// js-yaml copies merged keys while it parses, before aliases can be measured.
const MAX_MERGED_KEY_COUNT = 500_000;

export type YamlMapping = Partial<Record<string, unknown>>;

export function isMapping(value: unknown): value is YamlMapping {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** The scalar `value`, or "" for a collection or a missing key. */
export function getString(value: unknown): string {
  return typeof value === "string" ? value : "";
}

/** Treats a single value as a list of one, and an empty one as no items. */
export function getItems(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  return value === undefined || value === null || value === "" ? [] : [value];
}

/** The characters in `value` with every alias resolved; infinite for a cycle. */
function measureValue(value: unknown, sizes: Map<object, number>): number {
  if (typeof value === "string") return value.length || 1;
  if (typeof value !== "object" || value === null) return 1;
  const knownSize = sizes.get(value);
  if (knownSize !== undefined) return knownSize;
  sizes.set(value, Infinity);
  let size = 1;
  for (const child of Object.values(value)) size += measureValue(child, sizes);
  sizes.set(value, size);
  return size;
}

function convertException({ reason, mark }: YAMLException): ImportError {
  if (reason.includes("maxTotalMergeKeys"))
    return new ImportError("tooManyCharacters");
  const lineNumber = (mark?.line ?? 0) + 1;
  if (reason.includes("duplicated"))
    return new ImportError("duplicateKey", lineNumber);
  return new ImportError(
    reason.includes("indentation") ? "yamlIndentation" : "invalidYaml",
    lineNumber,
  );
}

/** Parses every document of `text`, reading each scalar as a string. */
export function parseYaml(text: string): unknown[] {
  try {
    return loadAll(text, {
      schema: FAILSAFE_SCHEMA.withTags(mergeTag),
      maxTotalMergeKeys: MAX_MERGED_KEY_COUNT,
    });
  } catch (error) {
    throw error instanceof YAMLException ? convertException(error) : error;
  }
}

export function enforceAliasLimit(documents: unknown[]): void {
  enforceLimit("tooManyCharacters", measureValue(documents, new Map()));
}
