import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactNode, useMemo, useState } from "react";

import type { RootRoutes } from "@/common/navigation/routes";
import { useSetting } from "@/common/settings/useSetting";
import { buildNavigationTheme } from "@/common/theme/libraryThemes";
import { useColors } from "@/common/theme/useTheme";
import { BackupScreen } from "@/features/Backup/screens/BackupScreen";
import { RecoveryCodeScreen } from "@/features/Backup/screens/RecoveryCodeScreen";
import { TryItLinkListener } from "@/features/Expansion/components/TryItLinkListener";
import { TryItScreen } from "@/features/Expansion/screens/TryItScreen";
import { ImportExportScreen } from "@/features/ImportExport/screens/ImportExportScreen";
import { ImportPreviewScreen } from "@/features/ImportExport/screens/ImportPreviewScreen";
import { LockSettingsScreen } from "@/features/Lock/screens/LockSettingsScreen";
import { OnboardingScreen } from "@/features/Onboarding/screens/OnboardingScreen";
import { AccessibilityDisclosureScreen } from "@/features/Permissions/screens/AccessibilityDisclosureScreen";
import { PermissionsScreen } from "@/features/Permissions/screens/PermissionsScreen";
import { PaywallScreen } from "@/features/Premium/screens/PaywallScreen";
import { ExcludedAppsScreen } from "@/features/Settings/screens/ExcludedAppsScreen";
import { PrefixScreen } from "@/features/Settings/screens/PrefixScreen";
import { ShareInListener } from "@/features/ShareIn/components/ShareInListener";
import { ShareInScreen } from "@/features/ShareIn/screens/ShareInScreen";
import { CategoriesScreen } from "@/features/Triggers/screens/CategoriesScreen";
import { EntryEditorScreen } from "@/features/Triggers/screens/EntryEditorScreen";
import { LibraryVariablesScreen } from "@/features/Triggers/screens/LibraryVariablesScreen";
import { TriggerEditorScreen } from "@/features/Triggers/screens/TriggerEditorScreen";

import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<RootRoutes>();

export function Navigator(): ReactNode {
  const colors = useColors();
  const theme = useMemo(() => buildNavigationTheme(colors), [colors]);
  const onboardingCompleted = useSetting("onboardingCompleted");
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {onboardingCompleted ? (
          <Stack.Screen name="Tabs" component={Tabs} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen name="TriggerEditor" component={TriggerEditorScreen} />
        <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
        <Stack.Screen name="Categories" component={CategoriesScreen} />
        <Stack.Screen name="Variables" component={LibraryVariablesScreen} />
        <Stack.Screen name="TryIt" component={TryItScreen} />
        <Stack.Screen name="ImportExport" component={ImportExportScreen} />
        <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
        <Stack.Screen name="Permissions" component={PermissionsScreen} />
        <Stack.Screen
          name="AccessibilityDisclosure"
          component={AccessibilityDisclosureScreen}
        />
        <Stack.Screen name="Prefix" component={PrefixScreen} />
        <Stack.Screen name="ExcludedApps" component={ExcludedAppsScreen} />
        <Stack.Screen name="LockSettings" component={LockSettingsScreen} />
        <Stack.Group screenOptions={{ animation: "slide_from_bottom" }}>
          <Stack.Screen name="ShareIn" component={ShareInScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {isReady && (
        <>
          <ShareInListener />
          <TryItLinkListener />
        </>
      )}
    </NavigationContainer>
  );
}
