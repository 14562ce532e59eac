import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "@/common/components/Row";
import { SwitchRow } from "@/common/components/SwitchRow";
import { useServices } from "@/common/services/useServices";
import { useSetting } from "@/common/settings/useSetting";

import { useUpdateSettings } from "../services/useUpdateSettings";

export function TypingRows(): ReactNode {
  const { t } = useTranslation("settings");
  const { expansion, feedback } = useServices();
  const updateSettings = useUpdateSettings();
  const isPaused = useSetting("expansionPaused");
  const isUndoEnabled = useSetting("undoEnabled");

  return (
    <>
      <SwitchRow
        icon="pause-circle-outline"
        title={t("pause.title")}
        description={t("pause.description")}
        checked={isPaused}
        onChange={(expansionPaused) => updateSettings({ expansionPaused })}
      />
      <SwitchRow
        icon="backspace-outline"
        title={t("undo.title")}
        description={t("undo.description")}
        checked={isUndoEnabled}
        onChange={(undoEnabled) => updateSettings({ undoEnabled })}
      />
      <Row
        icon="dock-window"
        title={t("helper.title")}
        description={t("helper.description")}
        onPress={() => feedback.runAction(expansion.openHelper)}
      />
    </>
  );
}
