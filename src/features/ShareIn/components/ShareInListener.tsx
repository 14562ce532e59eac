// TODO: not built yet.
export function ShareInListener(): null {
  return null;
}
