// TODO: not built yet.
export function AccessibilityDisclosureScreen(): null {
  return null;
}
