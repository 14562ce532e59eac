import { isValidDatePattern } from "./datePattern";
import type { DateSegment, OffsetUnit } from "./segments";

export interface DateForm {
  type: DateSegment["type"];
  /** Empty for the device's short format. */
  pattern: string;
  /** Empty for no offset. */
  amount: string;
  unit: OffsetUnit;
}

export function isValidFormPattern({ pattern }: DateForm): boolean {
  return (
    pattern === "" || (!/[{}\n]/.test(pattern) && isValidDatePattern(pattern))
  );
}

export function isValidFormAmount({ amount }: DateForm): boolean {
  return /^([+-]?\d{1,4})?$/.test(amount.trim());
}

/** Returns null when a field of `form` is invalid. */
export function buildDateSegment(form: DateForm): DateSegment | null {
  if (!isValidFormPattern(form) || !isValidFormAmount(form)) return null;
  const amount = Number(form.amount);
  return {
    type: form.type,
    offset: amount === 0 ? null : { amount, unit: form.unit },
    pattern: form.pattern === "" ? null : form.pattern,
  };
}
