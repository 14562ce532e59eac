import type { IconName } from "@/common/components/Icon";

interface Move {
  name: "top" | "up" | "down" | "bottom";
  icon: IconName;
  /** In positions, negative being up. */
  offset: number;
}

/** The menu alternatives to dragging the item at `index`, each to a different index. */
export function listMoves(index: number, itemCount: number): Move[] {
  const followingCount = itemCount - 1 - index;
  const moves: Move[] = [];
  if (index > 1)
    moves.push({ name: "top", icon: "arrow-collapse-up", offset: -index });
  if (index > 0) moves.push({ name: "up", icon: "arrow-up", offset: -1 });
  if (followingCount > 0)
    moves.push({ name: "down", icon: "arrow-down", offset: 1 });
  if (followingCount > 1)
    moves.push({
      name: "bottom",
      icon: "arrow-collapse-down",
      offset: followingCount,
    });
  return moves;
}
