import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "@/common/components/Row";
import { useServices } from "@/common/services/useServices";
import { useSetting } from "@/common/settings/useSetting";

import { useUpdateSettings } from "../services/useUpdateSettings";
import { OptionRow } from "./OptionRow";

const THEME_OPTIONS = [
  { value: "system", icon: "cellphone" },
  { value: "light", icon: "white-balance-sunny" },
  { value: "dark", icon: "weather-night" },
] as const;

const LANGUAGES = ["system", "en", "es"] as const;

export function AppRows(): ReactNode {
  const { t } = useTranslation("settings");
  const { platform } = useServices();
  const updateSettings = useUpdateSettings();
  const theme = useSetting("theme");
  const language = useSetting("language");

  return (
    <>
      <OptionRow
        icon="theme-light-dark"
        title={t("theme.title")}
        options={THEME_OPTIONS.map((option) => ({
          ...option,
          title: t(`theme.${option.value}`),
        }))}
        selectedValue={theme}
        onSelect={(value) => updateSettings({ theme: value })}
      />
      <OptionRow
        icon="translate"
        title={t("language.title")}
        options={LANGUAGES.map((value) => ({
          value,
          title: t(`language.${value}`),
        }))}
        selectedValue={language}
        onSelect={(value) => updateSettings({ language: value })}
      />
      <Row
        icon="information-outline"
        title={t("version")}
        value={platform.appVersion}
      />
    </>
  );
}
