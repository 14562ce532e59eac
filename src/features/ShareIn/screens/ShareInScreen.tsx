import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { Screen } from "@/common/components/Screen";
import { ScrollContent } from "@/common/components/ScrollContent";
import { Skeleton } from "@/common/components/Skeleton";
import { StackScreen } from "@/common/components/StackScreen";
import { useServices } from "@/common/services/useServices";

import { FailureNotices } from "../components/FailureNotices";
import { ShareForm } from "../components/ShareForm";

/** Shows the queued shares one at a time, and closes after the last. */
export function ShareInScreen(): ReactNode {
  const { t } = useTranslation(["shareIn", "common"]);
  const navigation = useNavigation();
  const { shareIn, feedback } = useServices();
  const shares = useStore(shareIn.store, (state) => state.shares);
  const [share] = shares;
  const hasShare = share !== undefined;

  const discardShare = (): void =>
    feedback.runAction(async () => {
      if (!share) return;
      const canDiscard =
        share.contents?.entries.length === 0 ||
        (await feedback.requestConfirmation({
          title: t("discard.title"),
          message: t("discard.message"),
          confirmLabel: t("common:discard.confirm"),
          cancelLabel: t("common:discard.cancel"),
          destructive: true,
        }));
      if (canDiscard) shareIn.removeShare(share.id);
    });

  usePreventRemove(hasShare, discardShare);
  useEffect(() => {
    if (!hasShare) navigation.goBack();
  }, [hasShare, navigation]);

  if (!share) return <Screen>{null}</Screen>;
  const { id, contents } = share;
  if (contents && contents.entries.length > 0) {
    return (
      <ShareForm
        key={id}
        shareId={id}
        contents={contents}
        queuedShareCount={shares.length - 1}
      />
    );
  }
  return (
    <StackScreen title={t("title")}>
      <ScrollContent>
        {contents ? (
          <>
            <FailureNotices failures={contents.failures} />
            <EmptyState
              picture="file-alert-outline"
              title={t("failed.title")}
              message={t("failed.message")}
            >
              <Button label={t("common:close")} onPress={discardShare} />
            </EmptyState>
          </>
        ) : (
          <Skeleton rowCount={2} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
