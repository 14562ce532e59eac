import { AppText } from "@/common/components/AppText";
import { IconTile } from "@/common/components/IconTile";
import { SPACING } from "@/common/theme/metrics";
import type { AdBanner, AdBannerProps } from "@/platform/adBanner";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { createStore, type StoreApi } from "zustand/vanilla";

export interface FakeAds {
  AdBanner: AdBanner;
  store: StoreApi<{ loadsAds: boolean }>;
}

/** A no-op that reports a load failure, until `loadsAds` is set. */
export function createFakeAdBanner(): FakeAds {
  const store: FakeAds["store"] = createStore<{ loadsAds: boolean }>(() => ({
    loadsAds: false,
  }));

  function FakeAdBanner({
    personalized,
    onLoad,
    onError,
  }: AdBannerProps): ReactNode {
    const loadsAds = useStore(store, (state) => state.loadsAds);
    useEffect(() => {
      if (loadsAds) onLoad();
      else onError();
    }, [loadsAds, onLoad, onError]);

    if (!loadsAds) return null;
    return (
      <View style={styles.banner}>
        <IconTile name="bullhorn-outline" size={32} />
        <AppText color="secondaryText">
          {personalized ? "Personalized test ad" : "Test ad"}
        </AppText>
      </View>
    );
  }

  return { AdBanner: FakeAdBanner, store };
}

const styles = StyleSheet.create({
  // The standard banner size of ad networks.
  banner: {
    width: 320,
    height: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
  },
});
