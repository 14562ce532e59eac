import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { Dialog } from "@/common/components/Dialog";

interface InsertDialogProps {
  title: string;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function InsertDialog({
  title,
  onSubmit,
  onClose,
  children,
}: InsertDialogProps): ReactNode {
  const { t } = useTranslation(["templates", "common"]);
  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      actions={
        <>
          <Button variant="text" label={t("common:cancel")} onPress={onClose} />
          <Button label={t("insert")} onPress={onSubmit} />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
