// TODO: not built yet.
export function CategoriesScreen(): null {
  return null;
}
