import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Card } from "@/common/components/Card";
import { FeatureItem } from "@/common/components/FeatureItem";
import { Row } from "@/common/components/Row";
import { ScrollContent } from "@/common/components/ScrollContent";
import { Section } from "@/common/components/Section";
import { StatusCard } from "@/common/components/StatusCard";
import { SwitchRow } from "@/common/components/SwitchRow";
import { useServices } from "@/common/services/useServices";

import { useBiometricsAvailable } from "../services/useBiometricsAvailable";

export type LockChange =
  "changePin" | "enableBiometrics" | "disableBiometrics" | "removeLock";

const EFFECTS = [
  { name: "timeout", icon: "timer-lock-outline" },
  { name: "expansion", icon: "lightning-bolt-outline" },
  { name: "screenshots", icon: "eye-off-outline" },
] as const;

interface LockOverviewProps {
  onSetPin: () => void;
  onRequestChange: (change: LockChange) => void;
}

export function LockOverview({
  onSetPin,
  onRequestChange,
}: LockOverviewProps): ReactNode {
  const { t } = useTranslation("lock");
  const { lock } = useServices();
  const lockMode = useStore(lock.store, (state) => state.lockMode);
  const isBiometricsAvailable = useBiometricsAvailable();
  const hasLock = lockMode !== "none";
  const usesBiometrics = lockMode === "biometric";

  return (
    <ScrollContent>
      <StatusCard
        icon={hasLock ? "lock-check-outline" : "lock-open-variant-outline"}
        title={t(hasLock ? "settings.on" : "settings.off")}
        description={t(`settings.modes.${lockMode}`)}
        action={
          hasLock
            ? undefined
            : { label: t("settings.setPin"), onPress: onSetPin }
        }
      />
      {hasLock && (
        <Card>
          <SwitchRow
            icon="fingerprint"
            title={t("settings.biometrics")}
            description={t(
              isBiometricsAvailable === false
                ? "settings.biometricsUnavailable"
                : "settings.biometricsFallback",
            )}
            checked={usesBiometrics}
            disabled={!usesBiometrics && !isBiometricsAvailable}
            onChange={(checked) =>
              onRequestChange(
                checked ? "enableBiometrics" : "disableBiometrics",
              )
            }
          />
          <Row
            icon="dialpad"
            title={t("settings.changePin")}
            onPress={() => onRequestChange("changePin")}
          />
          <Row
            destructive
            icon="lock-open-variant-outline"
            title={t("settings.removeLock")}
            onPress={() => onRequestChange("removeLock")}
          />
        </Card>
      )}
      <Section title={t("settings.effectsTitle")}>
        <Card padded>
          {EFFECTS.map(({ name, icon }) => (
            <FeatureItem
              key={name}
              icon={icon}
              title={t(`settings.effects.${name}.title`)}
              description={t(`settings.effects.${name}.description`)}
            />
          ))}
        </Card>
      </Section>
    </ScrollContent>
  );
}
