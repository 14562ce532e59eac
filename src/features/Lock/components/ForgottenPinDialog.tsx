import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { Dialog } from "@/common/components/Dialog";
import { FeatureItem } from "@/common/components/FeatureItem";
import { useServices } from "@/common/services/useServices";

interface ForgottenPinDialogProps {
  onDismiss: () => void;
}

export function ForgottenPinDialog({
  onDismiss,
}: ForgottenPinDialogProps): ReactNode {
  const { t } = useTranslation(["lock", "common"]);
  const { feedback, platform } = useServices();
  const openAppDetails = (): void =>
    feedback.runAction(() => platform.systemAccess.openSettings("appDetails"));

  return (
    <Dialog
      title={t("forgottenPin.title")}
      onDismiss={onDismiss}
      actions={
        <>
          <Button
            variant="text"
            label={t("common:close")}
            onPress={onDismiss}
          />
          <Button label={t("forgottenPin.open")} onPress={openAppDetails} />
        </>
      }
    >
      <AppText color="secondaryText">{t("forgottenPin.message")}</AppText>
      <FeatureItem
        icon="delete-outline"
        title={t("forgottenPin.clear.title")}
        description={t("forgottenPin.clear.description")}
      />
      <FeatureItem
        icon="backup-restore"
        title={t("forgottenPin.restore.title")}
        description={t("forgottenPin.restore.description")}
      />
    </Dialog>
  );
}
