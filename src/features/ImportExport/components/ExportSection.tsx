import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/common/components/Card";
import { Notice } from "@/common/components/Notice";
import { Row } from "@/common/components/Row";
import { Section } from "@/common/components/Section";
import { useServices } from "@/common/services/useServices";
import { isFileEntry } from "@/features/Triggers/domain/models";
import { useLibrary } from "@/features/Triggers/services/useLibrary";

import {
  type ExportDestination,
  exportLibrary,
} from "../services/exportLibrary";

export function ExportSection(): ReactNode {
  const { t } = useTranslation("importExport");
  const services = useServices();
  const { feedback } = services;
  const triggers = useLibrary((state) => state.triggers);
  const [isExporting, setIsExporting] = useState(false);

  const { exportedCount, omittedCount } = useMemo(() => {
    const entries = [...triggers.values()].flatMap(
      (trigger) => trigger.entries,
    );
    const fileCount = entries.filter(isFileEntry).length;
    return {
      exportedCount: entries.length - fileCount,
      omittedCount: fileCount,
    };
  }, [triggers]);

  const startExport = (destination: ExportDestination): void =>
    feedback.runAction(async () => {
      setIsExporting(true);
      const result = await exportLibrary(services, destination).finally(() =>
        setIsExporting(false),
      );
      if (result === "overLimit") feedback.showMessage(t("export.overLimit"));
      else if (result === "exported" && destination === "directory")
        feedback.showMessage(t("export.saved"));
    });

  const isDisabled = isExporting || exportedCount === 0;
  return (
    <Section
      title={t("export.title")}
      detail={t("export.entryCount", { count: exportedCount })}
    >
      <Card>
        <Row
          icon="content-save-outline"
          title={t("export.save")}
          description={t("export.saveDescription")}
          disabled={isDisabled}
          onPress={() => startExport("directory")}
        />
        <Row
          icon="share-variant-outline"
          title={t("export.share")}
          description={t("export.shareDescription")}
          disabled={isDisabled}
          onPress={() => startExport("share")}
        />
      </Card>
      {exportedCount === 0 && (
        <Notice icon="information-outline" text={t("export.empty")} />
      )}
      {omittedCount > 0 && (
        <Notice
          icon="paperclip"
          text={t("export.omitted", { count: omittedCount })}
        />
      )}
    </Section>
  );
}
