// TODO: not built yet.
export function ShareInScreen(): null {
  return null;
}
