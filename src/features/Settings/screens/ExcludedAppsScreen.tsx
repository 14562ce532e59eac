import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { ScrollContent } from "@/common/components/ScrollContent";
import { Skeleton } from "@/common/components/Skeleton";
import { StackScreen } from "@/common/components/StackScreen";

import { ExcludedAppList } from "../components/ExcludedAppList";
import { useAppList } from "../services/useAppList";

export function ExcludedAppsScreen(): ReactNode {
  const { t } = useTranslation("settings");
  return (
    <StackScreen title={t("excludedApps.title")}>
      <ExcludedAppsContent />
    </StackScreen>
  );
}

function ExcludedAppsContent(): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  const { list, reloadList } = useAppList();

  if (list.status === "loading") {
    return (
      <ScrollContent>
        <Skeleton rowCount={6} />
      </ScrollContent>
    );
  }
  if (list.status === "loaded" && list.apps.length > 0)
    return <ExcludedAppList apps={list.apps} />;

  const reason = list.status === "failed" ? "failed" : "empty";
  return (
    <ScrollContent>
      <EmptyState
        picture={reason === "failed" ? "alert-circle-outline" : "apps"}
        title={t(`excludedApps.${reason}.title`)}
        message={t(`excludedApps.${reason}.message`)}
      >
        <Button label={t("common:retry")} onPress={reloadList} />
      </EmptyState>
    </ScrollContent>
  );
}
