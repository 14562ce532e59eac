// TODO: not built yet.
export function ExpansionBanner(): null {
  return null;
}
