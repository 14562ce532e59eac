import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import type { TabRoutes } from "@/common/navigation/routes";
import { BackupReminderCard } from "@/features/Backup/components/BackupReminderCard";
import { QuickNotesScreen } from "@/features/QuickNotes/screens/QuickNotesScreen";
import { SettingsScreen } from "@/features/Settings/screens/SettingsScreen";
import { TriggersScreen } from "@/features/Triggers/screens/TriggersScreen";

import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();

function TriggersTab(): ReactNode {
  return <TriggersScreen reminder={<BackupReminderCard />} />;
}

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Triggers" component={TriggersTab} />
      <Tab.Screen name="QuickNotes" component={QuickNotesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
