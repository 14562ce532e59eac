import {
  includesAllTerms,
  normalizeSearchText,
  parseSearchTerms,
} from "@/common/utils/searchText";
import type { LaunchableApp } from "@/platform/systemAccess";

export interface ListedApp extends LaunchableApp {
  isInstalled: boolean;
}

/**
 * The excluded apps, then the others. An excluded package that is not installed,
 * such as one from a restored backup, is listed so that it can be removed.
 */
export function buildAppList(
  installedApps: readonly LaunchableApp[],
  excludedPackages: readonly string[],
): ListedApp[] {
  const apps = installedApps.map((app) => ({ ...app, isInstalled: true }));
  const isExcluded = ({ packageName }: ListedApp): boolean =>
    excludedPackages.includes(packageName);
  const missingApps = excludedPackages
    .filter((name) => !apps.some(({ packageName }) => packageName === name))
    .map((packageName) => ({
      packageName,
      label: packageName,
      iconUri: null,
      isInstalled: false,
    }));
  return [
    ...apps.filter(isExcluded),
    ...missingApps,
    ...apps.filter((app) => !isExcluded(app)),
  ];
}

export function searchApps(
  apps: readonly ListedApp[],
  query: string,
): ListedApp[] {
  const terms = parseSearchTerms(query);
  return apps.filter(({ label }) =>
    includesAllTerms(normalizeSearchText(label), terms),
  );
}
