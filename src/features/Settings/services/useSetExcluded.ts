import { useState } from "react";

import { useServices } from "@/common/services/useServices";
import { createTaskQueue } from "@/common/utils/taskQueue";

type SetExcluded = (packageName: string, isExcluded: boolean) => void;

export function useSetExcluded(): SetExcluded {
  const { settings, feedback } = useServices();
  // Each write must read the result of the previous one, or a fast tap is lost.
  const [enqueueTask] = useState(createTaskQueue);

  return (packageName, isExcluded) =>
    feedback.runAction(() =>
      enqueueTask(() => {
        const packages = new Set(settings.store.getState().excludedPackages);
        if (isExcluded) packages.add(packageName);
        else packages.delete(packageName);
        return settings.update({ excludedPackages: [...packages] });
      }),
    );
}
