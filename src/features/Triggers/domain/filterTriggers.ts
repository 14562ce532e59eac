import type { Trigger } from "./models";
import type { TriggerUpdate } from "./planTriggersUpdate";

export type TriggerFilter =
  | { type: "all" }
  | { type: "favorites" }
  /** A null `categoryId` selects the uncategorized triggers. */
  | { type: "category"; categoryId: string | null };

export const NO_FILTER: TriggerFilter = { type: "all" };

/** The values that a trigger needs in order to pass `filter`. */
export function getFilterFields(filter: TriggerFilter): TriggerUpdate {
  if (filter.type === "category") return { categoryId: filter.categoryId };
  return filter.type === "favorites" ? { favorite: true } : {};
}

export function filterTriggers(
  triggers: readonly Trigger[],
  filter: TriggerFilter,
): readonly Trigger[] {
  switch (filter.type) {
    case "all":
      return triggers;
    case "favorites":
      return triggers.filter(({ favorite }) => favorite);
    case "category":
      return triggers.filter(
        ({ categoryId }) => categoryId === filter.categoryId,
      );
  }
}
