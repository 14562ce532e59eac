import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { I18nextProvider, useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { ModalLayer } from "@/common/components/ModalLayer";
import { FeedbackHost } from "@/common/feedback/FeedbackHost";
import { ServicesContext } from "@/common/services/useServices";
import { DARK_PALETTE } from "@/common/theme/palette";
import { ThemeProvider } from "@/common/theme/ThemeProvider";
import { useColors } from "@/common/theme/useTheme";
import { LockGate } from "@/features/Lock/components/LockGate";

import { ErrorBoundary } from "./ErrorBoundary";
import { FailureScreen } from "./FailureScreen";
import { LoadingScreen } from "./LoadingScreen";
import { Navigator } from "./Navigator";
import type { Runtime } from "./runtime";

interface RootProps {
  runtime: Runtime;
}

export function Root({ runtime }: RootProps): ReactNode {
  const { i18n, settings, platform } = runtime.shell;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider settings={settings}>
              <ThemedStatusBar />
              <ErrorBoundary crashReporter={platform.crashReporter}>
                <AppContent runtime={runtime} />
              </ErrorBoundary>
            </ThemeProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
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
