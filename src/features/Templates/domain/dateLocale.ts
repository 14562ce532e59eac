import type { FormatOptions } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";

import type { DeviceLocale } from "@/platform/deviceLocale";

type NameWidth = "narrow" | "short" | "long";

/** With `timeStyle`, Hermes on Android prints `24:05` after midnight. */
export function getShortTimeOptions({
  languageTag,
  uses24HourClock,
}: DeviceLocale): Intl.DateTimeFormatOptions {
  if (!uses24HourClock)
    return { hour: "numeric", minute: "2-digit", hourCycle: "h12" };

  // The short format is `09:00` in German and `9:00` in Spanish.
  const hasLeadingZero = new Intl.DateTimeFormat(languageTag, {
    timeStyle: "short",
    hourCycle: "h23",
  })
    .formatToParts(new Date(2000, 0, 1, 9))
    .some(({ type, value }) => type === "hour" && value.length === 2);
  const hour = hasLeadingZero ? "2-digit" : "numeric";
  return { hour, minute: "2-digit", hourCycle: "h23" };
}

function getNameWidth(width: string | undefined): NameWidth {
  if (width === "wide") return "long";
  return width === "narrow" ? "narrow" : "short";
}

/**
 * A date-fns locale for formatting `date`, with the names and long formats of
 * the device's language. They come from `Intl`, so that the app covers every
 * language without bundling and evaluating date-fns's locale files.
 */
export function createDateLocale(
  date: Date,
  locale: DeviceLocale,
): NonNullable<FormatOptions["locale"]> {
  const createFormatter = (
    options: Intl.DateTimeFormatOptions,
  ): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale.languageTag, options);
  const formatAsQuotedText = (options: Intl.DateTimeFormatOptions): string =>
    `'${createFormatter(options).format(date).replaceAll("'", "''")}'`;

  const formatLong: typeof enUS.formatLong = {
    date: ({ width }) =>
      formatAsQuotedText({
        dateStyle: width as Intl.DateTimeFormatOptions["dateStyle"],
      }),
    time: () => formatAsQuotedText(getShortTimeOptions(locale)),
    dateTime: () => "{{date}} {{time}}",
  };
  if (locale.languageTag.split("-")[0] === "en") return { ...enUS, formatLong };

  return {
    options: { weekStartsOn: 1, firstWeekContainsDate: 4 },
    formatLong,
    localize: {
      ...enUS.localize,
      ordinalNumber: String,
      day: (_day, options) =>
        createFormatter({ weekday: getNameWidth(options?.width) }).format(date),
      month: (_month, options) => {
        const month = getNameWidth(options?.width);
        // Some languages inflect a month's name beside a day.
        const inflectedName = createFormatter({ month, day: "numeric" })
          .formatToParts(date)
          .find((part) => part.type === "month" && /\p{L}/u.test(part.value));
        return options?.context === "formatting" && inflectedName
          ? inflectedName.value
          : createFormatter({ month }).format(date);
      },
    },
  };
}
