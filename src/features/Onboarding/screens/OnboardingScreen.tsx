// TODO: not built yet.
export function OnboardingScreen(): null {
  return null;
}
