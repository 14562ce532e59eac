// TODO: not built yet.
export function AdSlot(): null {
  return null;
}
