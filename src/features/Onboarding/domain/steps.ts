import { PERMISSIONS } from "@/features/Permissions/domain/permissions";

export const STEPS = ["welcome", ...PERMISSIONS, "demo"] as const;

export type Step = (typeof STEPS)[number];
