import { useTranslation } from "react-i18next";

import { useServices } from "@/common/services/useServices";

export function useResumeExpansion(): () => void {
  const { t } = useTranslation("permissions");
  const { settings, feedback } = useServices();
  return () =>
    feedback.runAction(async () => {
      await settings.update({ expansionPaused: false });
      feedback.showMessage(t("status.on.title"));
    });
}
