import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { Screen } from "@/common/components/Screen";
import { ScrollContent } from "@/common/components/ScrollContent";

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureScreen({
  title,
  message,
  onRetry,
}: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen decorated>
      <ScrollContent>
        <EmptyState
          picture="alert-circle-outline"
          title={title}
          message={message}
        >
          <Button label={t("retry")} onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
