import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { Chip } from "@/common/components/Chip";
import { Row } from "@/common/components/Row";
import { Section } from "@/common/components/Section";
import { SwitchRow } from "@/common/components/SwitchRow";
import { SPACING } from "@/common/theme/metrics";
import { useIsPremium } from "@/features/Premium/services/useIsPremium";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { loadSampleData } from "../sampleData";
import { PermissionSwitches } from "./PermissionSwitches";
import { usePreviewServices } from "./previewServices";

const STORE_OUTCOMES = [
  "purchased",
  "pending",
  "canceled",
  "refused",
  "storeUnavailable",
  "loading",
] as const;
const BIOMETRIC_OUTCOMES = ["accepts", "rejects", "unavailable"] as const;
const BACKGROUND_DURATION_MS = 61_000;

export function DevControls({ showApp }: { showApp: () => void }): ReactNode {
  const services = usePreviewServices();
  const { platform, feedback } = services;
  const { billing, device, textExpander, clock, ads } = platform;
  const isPremium = useIsPremium();
  const outcome = useStore(billing.store, (state) => state.outcome);
  const loadsAds = useStore(ads.store, (state) => state.loadsAds);
  const ignoresEdits = useStore(
    textExpander.store,
    (state) => state.ignoresEdits,
  );
  const { isOnline, biometrics } = useStore(device.store);

  const exploreSampleData = async (): Promise<void> => {
    await loadSampleData(services, platform);
    showApp();
  };
  const leaveAndReturn = (): void => {
    device.foregroundChanges.emit(false);
    clock.skipTime(BACKGROUND_DURATION_MS);
    device.foregroundChanges.emit(true);
    showApp();
  };

  return (
    <View style={styles.controls}>
      <Button
        icon="auto-fix"
        label="Explore with sample data"
        onPress={() => feedback.runAction(exploreSampleData)}
      />
      <Section title="Android permissions">
        <PermissionSwitches />
      </Section>
      <Section title="Device">
        <Card>
          <SwitchRow
            title="Online"
            checked={isOnline}
            onChange={(checked) => device.store.setState({ isOnline: checked })}
          />
          <SwitchRow
            title="The host ignores edits"
            checked={ignoresEdits}
            onChange={(checked) =>
              textExpander.store.setState({ ignoresEdits: checked })
            }
          />
          <Row
            title="Tap the Quick Settings tile"
            onPress={() => textExpander.emitEvent("onHelperRequested", {})}
          />
          <Row title="Leave the app for 61 seconds" onPress={leaveAndReturn} />
        </Card>
      </Section>
      <Section title="Store">
        <Card>
          <SwitchRow
            title="Owns the product"
            checked={isPremium}
            onChange={billing.setEntitlement}
          />
          <SwitchRow
            title="Banners load"
            checked={loadsAds}
            onChange={(checked) => ads.store.setState({ loadsAds: checked })}
          />
        </Card>
        <View style={styles.chips}>
          {STORE_OUTCOMES.map((value) => (
            <Chip
              key={value}
              label={value}
              selected={value === outcome}
              onPress={() => billing.store.setState({ outcome: value })}
            />
          ))}
        </View>
      </Section>
      <Section title="Fingerprint sensor">
        <View style={styles.chips}>
          {BIOMETRIC_OUTCOMES.map((value) => (
            <Chip
              key={value}
              label={value}
              selected={value === biometrics}
              onPress={() => device.store.setState({ biometrics: value })}
            />
          ))}
        </View>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.lg, padding: SPACING.lg },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
