import { normalizeKeyword } from "@/common/utils/text";

import type { SourceVariable } from "./sourceFile";

interface MergedVariables {
  /** The variables that the library does not have yet. */
  variables: SourceVariable[];
  /** The new name of each renamed variable, by its name in the file. */
  renamedVariables: Map<string, string>;
}

/**
 * A variable whose name the library uses for another value gets a numeric
 * suffix, so that neither the stored triggers nor the imported ones change.
 */
export function mergeVariables(
  sourceVariables: readonly SourceVariable[],
  storedVariables: readonly SourceVariable[],
): MergedVariables {
  const valuesByName = new Map(
    storedVariables.map(({ name, value }) => [normalizeKeyword(name), value]),
  );
  const variables: SourceVariable[] = [];
  const renamedVariables = new Map<string, string>();

  for (const { name: sourceName, value } of sourceVariables) {
    const isTaken = (name: string): boolean =>
      (valuesByName.get(normalizeKeyword(name)) ?? value) !== value;
    let name = sourceName;
    for (let suffix = 2; isTaken(name); suffix += 1)
      name = `${sourceName}_${suffix}`;

    if (!valuesByName.has(normalizeKeyword(name))) {
      valuesByName.set(normalizeKeyword(name), value);
      variables.push({ name, value });
    }
    if (name !== sourceName) renamedVariables.set(sourceName, name);
  }
  return { variables, renamedVariables };
}
