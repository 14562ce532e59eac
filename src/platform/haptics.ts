export type HapticEffect = "dragStart" | "delete" | "reject";

export interface Haptics {
  playEffect: (effect: HapticEffect) => void;
}
