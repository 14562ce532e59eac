import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/common/components/Notice";
import { useServices } from "@/common/services/useServices";
import { useIsPremium } from "@/features/Premium/services/useIsPremium";
import { TemplatePreview } from "@/features/Templates/components/TemplatePreview";
import { VariableDialog } from "@/features/Templates/components/VariableDialog";
import { findTokens } from "@/features/Templates/domain/findTokens";
import { flattenTemplate } from "@/features/Templates/domain/flattenTemplate";
import { useRenderContext } from "@/features/Templates/services/useRenderContext";

import type { TriggerDraft } from "../../domain/models";
import { resolveReference } from "../../domain/references";
import { findTemplateIssues } from "../../domain/templateIssues";
import { useLibrary } from "../../services/useLibrary";

const MAX_VISIBLE_ISSUE_COUNT = 4;

interface TemplateFeedbackProps extends Pick<TriggerDraft, "id" | "keyword"> {
  template: string;
}

/** Warnings and a preview. Memoized, so that a deferred `template` spares typing. */
export const TemplateFeedback = memo(function TemplateFeedback({
  template,
  ...owner
}: TemplateFeedbackProps): ReactNode {
  const { t } = useTranslation("editor");
  const navigation = useNavigation();
  const { variables } = useServices();
  const isPremium = useIsPremium();
  const state = useLibrary((libraryState) => libraryState);
  const { findVariableValue } = useRenderContext();
  const [newVariableName, setNewVariableName] = useState<string | null>(null);
  const closeDialog = (): void => setNewVariableName(null);

  const issues = findTemplateIssues(template, {
    state,
    owner,
    findVariableValue,
  });
  const segments = flattenTemplate(
    { triggerId: owner.id, text: template, isLiteral: false },
    (reference) => resolveReference(state, reference),
  )?.segments;

  return (
    <>
      {!isPremium && segments?.some(({ type }) => type === "prompt") && (
        <Notice
          tone="warning"
          icon="lock"
          text={t("text.promptsLocked")}
          onPress={() =>
            navigation.navigate("Paywall", { reason: "templates" })
          }
        />
      )}
      {issues.slice(0, MAX_VISIBLE_ISSUE_COUNT).map(({ type, subject }) => (
        <Notice
          key={type + subject}
          tone="warning"
          icon="alert-outline"
          text={t(`issues.${type}`, { subject })}
          onPress={
            type === "missingVariable"
              ? () => setNewVariableName(subject)
              : undefined
          }
        />
      ))}
      {!segments && (
        <Notice tone="error" icon="alert-outline" text={t("issues.tooLarge")} />
      )}
      {segments && findTokens(template).length > 0 && (
        <TemplatePreview segments={segments} />
      )}
      {newVariableName !== null && (
        <VariableDialog
          initialName={newVariableName}
          saveVariable={variables.saveVariable}
          onSaved={closeDialog}
          onClose={closeDialog}
        />
      )}
    </>
  );
});
