import { useCallback, useEffect, useState } from "react";

import { useServices } from "@/common/services/useServices";

import { buildAppList, type ListedApp } from "../domain/appList";

type AppListState =
  { status: "loading" | "failed" } | { status: "loaded"; apps: ListedApp[] };

/** The order is fixed when the list loads, so that a row does not move when toggled. */
export function useAppList(): { list: AppListState; reloadList: () => void } {
  const { platform, settings } = useServices();
  const [list, setList] = useState<AppListState>({ status: "loading" });

  const loadList = useCallback(() => {
    platform.systemAccess.listLaunchableApps().then(
      (installedApps) => {
        const { excludedPackages } = settings.store.getState();
        const apps = buildAppList(installedApps, excludedPackages);
        setList({ status: "loaded", apps });
      },
      (error: unknown) => {
        platform.crashReporter.reportError(error);
        setList({ status: "failed" });
      },
    );
  }, [platform, settings]);
  useEffect(loadList, [loadList]);

  return {
    list,
    reloadList: () => {
      setList({ status: "loading" });
      loadList();
    },
  };
}
