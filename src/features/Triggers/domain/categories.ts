import { countCharacters, normalizeKeyword } from "@/common/utils/text";

import type { LibraryChange, LibraryState } from "./libraryState";
import type { Category } from "./models";

export const MAX_CATEGORY_NAME_LENGTH = 40;

export type CategoryError = "empty" | "tooLong" | "taken";

function findCategoryByName(
  state: LibraryState,
  name: string,
): Category | undefined {
  const normalizedName = normalizeKeyword(name);
  return state.categories.find(
    (category) => normalizeKeyword(category.name) === normalizedName,
  );
}

export function validateCategoryName(
  state: LibraryState,
  categoryId: string,
  name: string,
): CategoryError | null {
  if (name === "") return "empty";
  if (countCharacters(name) > MAX_CATEGORY_NAME_LENGTH) return "tooLong";
  const owner = findCategoryByName(state, name);
  return owner && owner.id !== categoryId ? "taken" : null;
}

/** Renames the category with `id`, or appends a new one. */
export function planCategorySave(
  { categories }: LibraryState,
  id: string,
  name: string,
): LibraryChange {
  const sortIndex =
    categories.find((category) => category.id === id)?.sortIndex ??
    (categories.at(-1)?.sortIndex ?? -1) + 1;
  return { savedCategories: [{ id, name, sortIndex }] };
}

export function planCategoryDeletion(
  state: LibraryState,
  categoryId: string,
): LibraryChange {
  return {
    deletedCategoryIds: [categoryId],
    savedTriggers: [...state.triggers.values()]
      .filter((trigger) => trigger.categoryId === categoryId)
      .map((trigger) => ({ ...trigger, categoryId: null })),
  };
}
