import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { Dialog } from "@/common/components/Dialog";
import { Snackbar } from "@/common/components/Snackbar";
import { useServices } from "@/common/services/useServices";

export function FeedbackHost(): ReactNode {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const message = useStore(feedback.store, (state) => state.message);
  const confirmation = useStore(feedback.store, (state) => state.confirmation);

  return (
    <>
      {confirmation && (
        <Dialog
          title={confirmation.title}
          onDismiss={() => confirmation.resolve(false)}
          actions={
            <>
              <Button
                variant="text"
                label={confirmation.cancelLabel ?? t("cancel")}
                onPress={() => confirmation.resolve(false)}
              />
              <Button
                destructive={confirmation.destructive}
                label={confirmation.confirmLabel}
                onPress={() => confirmation.resolve(true)}
              />
            </>
          }
        >
          <AppText color="secondaryText">{confirmation.message}</AppText>
        </Dialog>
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
