import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { ModalLayer } from "@/common/components/ModalLayer";
import { FeedbackHost } from "@/common/feedback/FeedbackHost";
import { ServicesContext } from "@/common/services/useServices";
import { DARK_PALETTE } from "@/common/theme/palette";
import { useColors } from "@/common/theme/useTheme";
import { LockGate } from "@/features/Lock/components/LockGate";

import { AppProviders } from "./AppProviders";
import { ErrorBoundary } from "./ErrorBoundary";
import { FailureScreen } from "./FailureScreen";
import { LoadingScreen } from "./LoadingScreen";
import { Navigator } from "./Navigator";
import type { Runtime } from "./runtime";

interface RootProps {
  runtime: Runtime;
}

export function Root({ runtime }: RootProps): ReactNode {
  return (
    <AppProviders shell={runtime.shell}>
      <ThemedStatusBar />
      <ErrorBoundary crashReporter={runtime.shell.platform.crashReporter}>
        <AppContent runtime={runtime} />
      </ErrorBoundary>
    </AppProviders>
  );
}

function ThemedStatusBar(): ReactNode {
  return <StatusBar style={useColors() === DARK_PALETTE ? "light" : "dark"} />;
}

function AppContent({ runtime }: RootProps): ReactNode {
  const { t } = useTranslation();
  const startup = useStore(runtime.store, (state) => state.startup);
  if (startup.status === "loading") return <LoadingScreen />;
  if (startup.status !== "ready") {
    return (
      <FailureScreen
        title={t("startupFailure.title")}
        message={t("startupFailure.message")}
        onRetry={() => void runtime.startServices()}
      />
    );
  }
  return (
    <ServicesContext value={startup.services}>
      <LockGate>
        <ModalLayer>
          <Navigator />
          <FeedbackHost />
        </ModalLayer>
      </LockGate>
    </ServicesContext>
  );
}
