import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";

import { useServices } from "@/common/services/useServices";

/** Opens the Share-in screen over whatever is showing, onboarding included. */
export function ShareInListener(): null {
  const navigation = useNavigation();
  const { shareIn, platform, feedback } = useServices();
  const hasShares = useStore(shareIn.store, ({ shares }) => shares.length > 0);

  // Only a new subscription reads the share that launched the Activity, and the
  // services may have started long before it. So each mount subscribes.
  useEffect(
    () =>
      platform.shareReceiver.onContentShared((content) =>
        feedback.runAction(() => shareIn.receiveShare(content)),
      ),
    [platform, shareIn, feedback],
  );
  useEffect(() => {
    if (hasShares) navigation.navigate("ShareIn");
  }, [hasShares, navigation]);
  return null;
}
