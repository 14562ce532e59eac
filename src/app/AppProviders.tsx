import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ThemeProvider } from "@/common/theme/ThemeProvider";

import type { ShellServices } from "./createServices";

interface AppProvidersProps {
  shell: ShellServices;
  children: ReactNode;
}

export function AppProviders({
  shell,
  children,
}: AppProvidersProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={shell.i18n}>
            <ThemeProvider settings={shell.settings}>{children}</ThemeProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
