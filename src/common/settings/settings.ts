import * as z from "zod/mini";

import type { KeyValueStorage } from "@/platform/keyValueStorage";

import { createPersistedStore, type PersistedStore } from "./persistedStore";

/** The settings that a backup carries to another device. */
export const portableSettingsSchema = z.object({
  layout: z.catch(z.enum(["horizontal", "vertical"]), "horizontal"),
  theme: z.catch(z.enum(["system", "light", "dark"]), "system"),
  language: z.catch(z.enum(["system", "en", "es"]), "system"),
  triggerSort: z.catch(
    z.enum(["name", "mostUsed", "recent", "manual"]),
    "name",
  ),
  undoEnabled: z.catch(z.boolean(), true),
  excludedPackages: z.catch(z.array(z.string()), []),
});

const settingsSchema = z.extend(portableSettingsSchema, {
  expansionPaused: z.catch(z.boolean(), false),
  onboardingCompleted: z.catch(z.boolean(), false),
  /** Null until the user has answered. */
  adsConsent: z.catch(z.nullable(z.boolean()), null),
  lastBackupAt: z.catch(z.nullable(z.number()), null),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SettingsService = PersistedStore<Settings>;

export function createSettingsService(
  storage: KeyValueStorage,
): SettingsService {
  return createPersistedStore(storage, "settings", settingsSchema);
}
