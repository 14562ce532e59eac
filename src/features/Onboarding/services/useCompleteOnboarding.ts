import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { useServices } from "@/common/services/useServices";

type Destination = "Tabs" | "TriggerEditor";

/** Returns an event handler that ends onboarding and shows `destination`. */
export function useCompleteOnboarding(): (destination: Destination) => void {
  const { settings, feedback } = useServices();
  const navigation = useNavigation();
  const destinationRef = useRef<Destination>("Tabs");

  // The navigator replaces this screen with the tabs. An editor pushed before
  // that would be left as the only route, with nothing to go back to.
  useEffect(
    () => () => {
      if (destinationRef.current === "TriggerEditor")
        navigation.navigate("TriggerEditor");
    },
    [navigation],
  );

  return (destination) => {
    destinationRef.current = destination;
    feedback.runAction(() => settings.update({ onboardingCompleted: true }));
  };
}
