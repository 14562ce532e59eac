import type { Segment } from "@/features/Templates/domain/segments";

import { SkipError } from "../sourceFile";
import { createOffset, createPrompt } from "./macros";
import { convertStrftime } from "./strftime";
import {
  getItems,
  getString,
  isMapping,
  type YamlMapping,
} from "./yamlDocument";

// RFC 2822, which espanso uses when a date has no format.
const DEFAULT_DATE_FORMAT = "%a, %-d %b %Y %T %z";
const LOCALIZED_SPECIFIER = /%[aAbBhcpPrvxX]/;

/** Replaces the variables that a parameter injects by their text. */
type ResolveText = (text: string) => string;

export function convertDate(
  params: YamlMapping,
  resolveText: ResolveText,
): Segment[] {
  const format = resolveText(getString(params.format)) || DEFAULT_DATE_FORMAT;
  // Date tokens always use the time zone and the language of the device.
  if (params.tz || (params.locale && LOCALIZED_SPECIFIER.test(format)))
    throw new SkipError("date");
  const offsetSeconds = Number(resolveText(getString(params.offset)));
  return convertStrftime(format, createOffset(0, offsetSeconds));
}

/** `values` is a list, or one value on each line. */
function listChoices(values: unknown, resolveText: ResolveText): string[] {
  if (typeof values === "string") {
    return resolveText(values)
      .split("\n")
      .map((line) => line.trim())
      .filter(Boolean);
  }
  // Of a choice with a `label` and an `id`, espanso types the `id`.
  return getItems(values).map((value) =>
    resolveText(getString(isMapping(value) ? value.id : value)),
  );
}

export function convertField(
  label: string,
  field: YamlMapping,
  resolveText: ResolveText,
): Segment {
  const hasChoices = field.type === "choice" || field.type === "list";
  return createPrompt(
    label,
    resolveText(getString(field.default)),
    hasChoices ? listChoices(field.values, resolveText) : [],
  );
}
