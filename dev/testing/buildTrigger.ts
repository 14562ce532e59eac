import type { Services } from "@/common/services/useServices";
import { createId } from "@/common/utils/createId";
import type {
  Entry,
  EntryContent,
  Trigger,
} from "@/features/Triggers/domain/models";
import { createTrigger } from "@/features/Triggers/domain/planTriggerSave";

/** A string is the text of a text entry. */
type EntryInput =
  string | (EntryContent & Partial<Pick<Entry, "label" | "remainingUses">>);

export function buildEntry(input: EntryInput): Entry {
  const content =
    typeof input === "string"
      ? ({ kind: "text", text: input } as const)
      : input;
  return { id: createId(), label: "", remainingUses: null, ...content };
}

export function buildTrigger(
  keyword: string,
  entries: EntryInput[] = ["Best regards"],
  overrides: Partial<Trigger> = {},
): Trigger {
  const draft = {
    id: createId(),
    keyword,
    categoryId: null,
    favorite: false,
    remainingUses: null,
    entries: entries.map(buildEntry),
  };
  return { ...createTrigger(draft, 0, 0), ...overrides };
}

/** Stores `triggers` in the given manual order, whatever the plan. */
export async function addTriggers(
  { library }: Pick<Services, "library">,
  triggers: Trigger[],
): Promise<void> {
  await library.commitChange(
    ({ nextSortIndex }) => ({
      savedTriggers: triggers.map((trigger, index) => ({
        ...trigger,
        sortIndex: nextSortIndex + index,
      })),
    }),
    { ignoresFreeLimits: true },
  );
}
