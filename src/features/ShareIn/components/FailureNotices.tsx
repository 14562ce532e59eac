import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/common/components/Notice";
import { MAX_TEXT_LENGTH } from "@/features/Templates/domain/segments";

import type { ShareFailure } from "../domain/share";

export function FailureNotices({
  failures,
}: {
  failures: readonly ShareFailure[];
}): ReactNode {
  const { t } = useTranslation(["shareIn", "triggers"]);

  const describeFailure = (failure: ShareFailure): string => {
    switch (failure.error) {
      case "textEmpty":
      case "textTooLong":
        return t(`failed.${failure.error}`, { maxLength: MAX_TEXT_LENGTH });
      default: {
        const message = t(`triggers:fileErrors.${failure.error}`);
        return failure.fileName ? `${failure.fileName}\n${message}` : message;
      }
    }
  };

  return failures.map((failure, index) => (
    <Notice
      key={index}
      tone="error"
      icon="alert-circle-outline"
      text={describeFailure(failure)}
    />
  ));
}
