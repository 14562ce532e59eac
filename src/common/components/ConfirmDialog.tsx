import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { Dialog } from "./Dialog";

export interface ConfirmDialogProps {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onAnswer: (confirmed: boolean) => void;
  children: ReactNode;
}

/** For a plain message, call `feedback.requestConfirmation` instead. */
export function ConfirmDialog({
  title,
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswer,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const decline = (): void => onAnswer(false);
  return (
    <Dialog
      title={title}
      onDismiss={decline}
      actions={
        <>
          <Button
            variant="text"
            label={cancelLabel ?? t("cancel")}
            onPress={decline}
          />
          <Button
            destructive={destructive}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
