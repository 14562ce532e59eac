import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/common/components/Card";
import { FeatureItem } from "@/common/components/FeatureItem";
import { ScrollContent } from "@/common/components/ScrollContent";
import { Section } from "@/common/components/Section";
import { StackScreen } from "@/common/components/StackScreen";
import { StatusCard } from "@/common/components/StatusCard";
import type { ScreenProps } from "@/common/navigation/routes";
import { useServices } from "@/common/services/useServices";

import { ExportSection } from "../components/ExportSection";
import { FORMAT_ICONS } from "../components/formatIcons";

const SOURCE_FORMATS = [
  "espanso",
  "textExpander",
  "typingHero",
  "gboard",
  "spreadsheet",
] as const;

export function ImportExportScreen({
  navigation,
}: ScreenProps<"ImportExport">): ReactNode {
  const { t } = useTranslation("importExport");
  const { feedback, importer } = useServices();

  const chooseFile = (): void =>
    feedback.runAction(async () => {
      if (await importer.pickFile()) navigation.navigate("ImportPreview");
    });

  return (
    <StackScreen title={t("title")}>
      <ScrollContent>
        <StatusCard
          icon="tray-arrow-down"
          title={t("import.title")}
          description={t("import.description")}
          action={{ label: t("import.chooseFile"), onPress: chooseFile }}
        />
        <Section title={t("import.sources")}>
          <Card padded>
            {SOURCE_FORMATS.map((format) => (
              <FeatureItem
                key={format}
                icon={FORMAT_ICONS[format]}
                title={t(`formats.${format}`)}
                description={t(`sources.${format}`)}
              />
            ))}
          </Card>
        </Section>
        <ExportSection />
      </ScrollContent>
    </StackScreen>
  );
}
