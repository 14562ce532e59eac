// TODO: not built yet.
export function RecoveryCodeScreen(): null {
  return null;
}
