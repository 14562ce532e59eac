// TODO: not built yet.
export function PrefixScreen(): null {
  return null;
}
