// TODO: not built yet.
export function PermissionsScreen(): null {
  return null;
}
