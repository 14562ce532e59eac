import type { ReactNode } from "react";

import { AppText } from "@/common/components/AppText";
import {
  ConfirmDialog,
  type ConfirmDialogProps,
} from "@/common/components/ConfirmDialog";

import { RecoveryCodeCard } from "./RecoveryCodeCard";

interface SaveCodeDialogProps extends Omit<ConfirmDialogProps, "children"> {
  message: string;
  code: string;
}

/** Asks the user to keep `code` before going on. */
export function SaveCodeDialog({
  message,
  code,
  ...dialogProps
}: SaveCodeDialogProps): ReactNode {
  return (
    <ConfirmDialog {...dialogProps}>
      {/* First, so that a large font cannot push part of it out of view. */}
      <RecoveryCodeCard code={code} />
      <AppText color="secondaryText">{message}</AppText>
    </ConfirmDialog>
  );
}
