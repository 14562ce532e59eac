import { type ReactNode, useState } from "react";

import { ModalFrame } from "@/common/components/ModalFrame";
import type { FormOverlay, OverlayAction } from "@/platform/overlayModel";

import { PromptsForm } from "./PromptsForm";

interface PromptsDialogProps {
  model: FormOverlay;
  onAction: (action: OverlayAction) => void;
}

/** The prompt form over a scrim that ignores taps, so that no answer is lost. */
export function PromptsDialog({
  model,
  onAction,
}: PromptsDialogProps): ReactNode {
  const [values, setValues] = useState(() =>
    model.fields.map(({ value }) => value),
  );
  const submitValues = (type: "confirm" | "dismiss"): void =>
    onAction({ requestId: model.requestId, type, values });
  return (
    <ModalFrame label={model.title} onBack={() => submitValues("dismiss")}>
      <PromptsForm
        model={model}
        values={values}
        onChangeValues={setValues}
        onSubmit={submitValues}
      />
    </ModalFrame>
  );
}
