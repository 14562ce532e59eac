import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { Notice } from "@/common/components/Notice";
import { HelpRow } from "@/features/Permissions/components/HelpRow";
import type { Permission } from "@/features/Permissions/domain/permissions";
import { useRequestPermission } from "@/features/Permissions/services/useRequestPermission";
import { usePermissionStatus } from "@/features/Permissions/services/useSystemStatus";

import { StepLayout } from "./StepLayout";
import { SystemSwitchDrawing } from "./SystemSwitchDrawing";

interface PermissionStepProps {
  permission: Permission;
  onNext: () => void;
}

export function PermissionStep({
  permission,
  onNext,
}: PermissionStepProps): ReactNode {
  const { t } = useTranslation("onboarding");
  const status = usePermissionStatus(permission);
  const requestPermission = useRequestPermission();
  const [wasRequested, setWasRequested] = useState(false);
  const isOn = status === "on";

  const startRequest = (): void => {
    setWasRequested(true);
    requestPermission(permission);
  };

  return (
    <StepLayout
      step={permission}
      picture={
        <SystemSwitchDrawing
          pageTitle={t(`${permission}.pageTitle`)}
          switchLabel={t(`${permission}.switchLabel`)}
          isOn={isOn}
        />
      }
      actions={
        isOn ? (
          <Button label={t("continue")} onPress={onNext} />
        ) : (
          <>
            <Button label={t(`${permission}.action`)} onPress={startRequest} />
            <Button variant="text" label={t("notNow")} onPress={onNext} />
          </>
        )
      }
    >
      {isOn ? (
        <Notice icon="check-circle" text={t(`${permission}.done`)} />
      ) : (
        <AppText color="secondaryText">
          {t(`${permission}.description`)}
        </AppText>
      )}
      {permission === "accessibility" && wasRequested && !isOn && (
        <Card>
          <HelpRow topic={status === "stopped" ? "battery" : "restricted"} />
        </Card>
      )}
    </StepLayout>
  );
}
