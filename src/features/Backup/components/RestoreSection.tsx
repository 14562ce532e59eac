import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/common/components/Card";
import { Row } from "@/common/components/Row";
import { Section } from "@/common/components/Section";
import { useServices } from "@/common/services/useServices";

import { EnterCodeDialog } from "./EnterCodeDialog";

interface RestoreSectionProps {
  onCodeAccepted: () => void;
  onRestoreFile: () => void;
}

export function RestoreSection({
  onCodeAccepted,
  onRestoreFile,
}: RestoreSectionProps): ReactNode {
  const { t } = useTranslation("backup");
  const { apiUrl } = useServices().platform;
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  return (
    <Section title={t("restore.section")}>
      <Card>
        {apiUrl !== null && (
          <Row
            icon="cloud-key-outline"
            title={t("restore.code")}
            description={t("restore.codeDescription")}
            onPress={() => setIsEnteringCode(true)}
          />
        )}
        <Row
          icon="file-restore-outline"
          title={t("restore.file")}
          description={t("restore.fileDescription")}
          onPress={onRestoreFile}
        />
      </Card>
      {isEnteringCode && (
        <EnterCodeDialog
          onAccepted={onCodeAccepted}
          onClose={() => setIsEnteringCode(false)}
        />
      )}
    </Section>
  );
}
