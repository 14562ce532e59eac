import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MenuSheet } from "../MenuSheet";
import { listMoves } from "../moves";

interface EntryMenuProps {
  index: number;
  entryCount: number;
  onEdit: () => void;
  onMove: (offset: number) => void;
  onDelete: () => void;
  onClose: () => void;
}

/** An entry's commands, among them the alternative to dragging it. */
export function EntryMenu({
  index,
  entryCount,
  onEdit,
  onMove,
  onDelete,
  onClose,
}: EntryMenuProps): ReactNode {
  const { t } = useTranslation(["editor", "triggerList"]);
  return (
    <MenuSheet
      title={t("entries.position", { number: index + 1, entryCount })}
      items={[
        {
          icon: "pencil-outline",
          title: t("entry.editTitle"),
          onPress: onEdit,
        },
        ...listMoves(index, entryCount).map(({ name, icon, offset }) => ({
          icon,
          title: t(`triggerList:move.${name}`),
          onPress: () => onMove(offset),
        })),
        {
          icon: "trash-can-outline",
          title: t("entry.delete"),
          destructive: true,
          onPress: onDelete,
        },
      ]}
      onClose={onClose}
    />
  );
}
