import { useTranslation } from "react-i18next";

import { useServices } from "@/common/services/useServices";
import { getShortTimeOptions } from "@/features/Templates/domain/dateLocale";

/** Formats a timestamp in the app's language, with the device's clock style. */
export function useFormatDateTime(): (timestamp: number) => string {
  const { language } = useTranslation().i18n;
  const locale = useServices().platform.getDeviceLocale();
  const languageTag = locale.languageTag.startsWith(language)
    ? locale.languageTag
    : language;
  return (timestamp) =>
    new Date(timestamp).toLocaleString(languageTag, {
      year: "numeric",
      month: "short",
      day: "numeric",
      ...getShortTimeOptions(locale),
    });
}
