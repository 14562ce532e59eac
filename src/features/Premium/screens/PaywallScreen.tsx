// TODO: not built yet.
export function PaywallScreen(): null {
  return null;
}
