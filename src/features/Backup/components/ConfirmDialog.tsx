import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { Dialog } from "@/common/components/Dialog";

export interface ConfirmDialogProps {
  title: string;
  confirmLabel: string;
  isLoading?: boolean;
  onAnswer: (confirmed: boolean) => void;
  children: ReactNode;
}

/** A confirmation whose body is more than a message. */
export function ConfirmDialog({
  title,
  confirmLabel,
  isLoading,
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
          <Button variant="text" label={t("cancel")} onPress={decline} />
          <Button
            label={confirmLabel}
            loading={isLoading}
            onPress={() => onAnswer(true)}
          />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
