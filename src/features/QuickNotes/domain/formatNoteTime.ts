import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInHours } from "date-fns/differenceInHours";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { intlFormat } from "date-fns/intlFormat";
import { isSameYear } from "date-fns/isSameYear";
import type { i18n } from "i18next";

/** Relative up to yesterday, then a date. Hermes has no `Intl.RelativeTimeFormat`. */
export function formatNoteTime(
  createdAt: number,
  currentTime: number,
  translator: i18n,
): string {
  const t = translator.getFixedT(null, "quickNotes");
  const minuteCount = differenceInMinutes(currentTime, createdAt);
  if (minuteCount < 1) return t("time.now");
  if (minuteCount < 60) return t("time.minutes", { count: minuteCount });

  const dayCount = differenceInCalendarDays(currentTime, createdAt);
  if (dayCount === 0)
    return t("time.hours", {
      count: differenceInHours(currentTime, createdAt),
    });
  if (dayCount === 1) return t("time.yesterday");
  const year = isSameYear(currentTime, createdAt) ? undefined : "numeric";
  return intlFormat(
    createdAt,
    { year, month: "short", day: "numeric" },
    { locale: translator.language },
  );
}
