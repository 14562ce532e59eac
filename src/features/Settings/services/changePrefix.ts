import type { Services } from "@/common/services/useServices";

import { planPrefixChange } from "../domain/planPrefixChange";

/** Resolves to false, with nothing changed, when the library conflicts with `prefix`. */
export async function changePrefix(
  { library, expansion }: Pick<Services, "library" | "expansion">,
  prefix: string,
  onProgress?: (fraction: number) => void,
): Promise<boolean> {
  await library.commitChange(
    (state) => {
      const plan = planPrefixChange(state, prefix);
      return plan.status === "ready" ? plan.change : {};
    },
    { onProgress },
  );
  const isChanged = library.store.getState().prefix === prefix;
  // An undo could restore a deleted temporary trigger with the previous prefix.
  if (isChanged) expansion.clearUndoLog();
  return isChanged;
}
