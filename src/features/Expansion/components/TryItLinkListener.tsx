import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "@/common/services/useServices";

import { TRY_IT_URL } from "../domain/tryItUrl";

/** Opens the Try it screen when the app is launched or resumed with its URL. */
export function TryItLinkListener(): null {
  const navigation = useNavigation();
  const { links } = useServices().platform;
  useEffect(
    () =>
      links.onUrlReceived((url) => {
        if (url === TRY_IT_URL)
          navigation.navigate("TryIt", undefined, { pop: true });
      }),
    [links, navigation],
  );
  return null;
}
