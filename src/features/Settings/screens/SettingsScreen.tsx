import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/common/components/Card";
import { ScrollContent } from "@/common/components/ScrollContent";
import { Section } from "@/common/components/Section";
import { TabScreen } from "@/common/components/TabScreen";

import { AppRows } from "../components/AppRows";
import { ExpansionRows } from "../components/ExpansionRows";
import { LibraryRows } from "../components/LibraryRows";
import { PlanCard } from "../components/PlanCard";
import { PrivacyRows } from "../components/PrivacyRows";
import { TypingRows } from "../components/TypingRows";

const SECTIONS = [
  { name: "expansion", Rows: ExpansionRows },
  { name: "typing", Rows: TypingRows },
  { name: "library", Rows: LibraryRows },
  { name: "privacy", Rows: PrivacyRows },
  { name: "app", Rows: AppRows },
] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  return (
    <TabScreen title={t("common:tabs.Settings")}>
      <ScrollContent>
        <PlanCard />
        {SECTIONS.map(({ name, Rows }) => (
          <Section key={name} title={t(`sections.${name}`)}>
            <Card>
              <Rows />
            </Card>
          </Section>
        ))}
      </ScrollContent>
    </TabScreen>
  );
}
