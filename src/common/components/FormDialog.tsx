import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { useServices } from "@/common/services/useServices";

import { Button } from "./Button";
import { Dialog } from "./Dialog";

interface FormDialogProps {
  title: string;
  submitLabel: string;
  /** Makes Back and a tap outside ask before they close the dialog. */
  hasUnsavedChanges: boolean;
  onSubmit: () => void;
  onDelete?: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog({
  title,
  submitLabel,
  hasUnsavedChanges,
  onSubmit,
  onDelete,
  onClose,
  children,
}: FormDialogProps): ReactNode {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const isConfirming = useStore(
    feedback.store,
    (state) => state.confirmation !== null,
  );

  const dismissDialog = (): void =>
    feedback.runAction(async () => {
      const canClose = !hasUnsavedChanges || (await feedback.confirmDiscard());
      if (canClose) onClose();
    });

  // TalkBack could otherwise reach this dialog behind the confirmation.
  if (isConfirming) return null;
  return (
    <Dialog
      title={title}
      onDismiss={dismissDialog}
      actions={
        <>
          {onDelete && (
            <Button
              destructive
              variant="text"
              label={t("delete")}
              onPress={onDelete}
              style={styles.deleteButton}
            />
          )}
          <Button variant="text" label={t("cancel")} onPress={onClose} />
          <Button label={submitLabel} onPress={onSubmit} />
        </>
      }
    >
      {children}
    </Dialog>
  );
}

const styles = StyleSheet.create({ deleteButton: { marginRight: "auto" } });
