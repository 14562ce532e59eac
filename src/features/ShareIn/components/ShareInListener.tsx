import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";

import { useServices } from "@/common/services/useServices";

/** Opens the Share-in screen over whatever is showing, onboarding included. */
export function ShareInListener(): null {
  const navigation = useNavigation();
  const hasShares = useStore(
    useServices().shareIn.store,
    ({ shares }) => shares.length > 0,
  );
  useEffect(() => {
    if (hasShares) navigation.navigate("ShareIn");
  }, [hasShares, navigation]);
  return null;
}
