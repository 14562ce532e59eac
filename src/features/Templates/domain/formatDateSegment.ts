import { add } from "date-fns/add";
import { format } from "date-fns/format";
import { intlFormat } from "date-fns/intlFormat";

import type { DeviceLocale } from "@/platform/deviceLocale";

import { createDateLocale, getShortTimeOptions } from "./dateLocale";
import { PATTERN_OPTIONS } from "./datePattern";
import type { DateSegment } from "./segments";

const DURATION_FIELDS = {
  m: "minutes",
  h: "hours",
  d: "days",
  w: "weeks",
  M: "months",
  y: "years",
} as const;

export function formatDateSegment(
  { type, offset, pattern }: DateSegment,
  timestamp: number,
  locale: DeviceLocale,
): string {
  const date = add(
    timestamp,
    offset ? { [DURATION_FIELDS[offset.unit]]: offset.amount } : {},
  );
  if (pattern) {
    return format(date, pattern, {
      ...PATTERN_OPTIONS,
      locale: createDateLocale(date, locale),
    });
  }
  const options =
    type === "date"
      ? ({ dateStyle: "short" } as const)
      : getShortTimeOptions(locale);
  return intlFormat(date, options, { locale: locale.languageTag });
}
