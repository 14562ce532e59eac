import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type PaywallReason =
  | "triggerLimit"
  | "entryLimit"
  | "templates"
  | "temporary"
  | "backup"
  | "import";

export type TabRoutes = {
  Triggers: undefined;
  QuickNotes: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /**
   * Edits the trigger with `triggerId`. When there is none, creates one: under
   * `triggerId` if given, with the other params as its initial values.
   */
  TriggerEditor:
    | {
        triggerId?: string;
        initialText?: string;
        categoryId?: string | null;
        favorite?: boolean;
      }
    | undefined;
  /** Edits an entry of the open trigger draft, or adds one. */
  EntryEditor: { entryId?: string } | undefined;
  Categories: undefined;
  Variables: undefined;
  TryIt: undefined;
  ShareIn: undefined;
  ImportExport: undefined;
  ImportPreview: undefined;
  /** `restore` restores purchases first, for a user on a new device. */
  Backup: { intent: "restore" } | undefined;
  RecoveryCode: undefined;
  Paywall: { reason: PaywallReason } | undefined;
  Permissions: undefined;
  AccessibilityDisclosure: undefined;
  Prefix: undefined;
  ExcludedApps: undefined;
  LockSettings: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
