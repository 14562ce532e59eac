import type { ReactNode } from "react";
import { useStore } from "zustand";

import { AppText } from "@/common/components/AppText";
import { ConfirmDialog } from "@/common/components/ConfirmDialog";
import { Snackbar } from "@/common/components/Snackbar";
import { useServices } from "@/common/services/useServices";

export function FeedbackHost(): ReactNode {
  const { feedback } = useServices();
  const message = useStore(feedback.store, (state) => state.message);
  const confirmation = useStore(feedback.store, (state) => state.confirmation);

  return (
    <>
      {confirmation && (
        <ConfirmDialog
          title={confirmation.title}
          confirmLabel={confirmation.confirmLabel}
          cancelLabel={confirmation.cancelLabel}
          destructive={confirmation.destructive}
          onAnswer={confirmation.resolve}
        >
          <AppText color="secondaryText">{confirmation.message}</AppText>
        </ConfirmDialog>
      )}
      {message && (
        <Snackbar
          key={message.id}
          text={message.text}
          action={message.action}
          onDismiss={feedback.hideMessage}
        />
      )}
    </>
  );
}
