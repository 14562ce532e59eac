import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "@/common/components/Row";
import { Sheet } from "@/common/components/Sheet";

interface EntryMenuProps {
  index: number;
  entryCount: number;
  onMove: (targetIndex: number) => void;
  onDelete: () => void;
  onClose: () => void;
}

/** The alternative to dragging an entry, and a shortcut to deleting it. */
export function EntryMenu({
  index,
  entryCount,
  onMove,
  onDelete,
  onClose,
}: EntryMenuProps): ReactNode {
  const { t } = useTranslation("editor");
  const moves = [
    { name: "moveToTop", icon: "arrow-collapse-up", targetIndex: 0 },
    { name: "moveUp", icon: "arrow-up", targetIndex: index - 1 },
    { name: "moveDown", icon: "arrow-down", targetIndex: index + 1 },
  ] as const;

  return (
    <Sheet
      title={t("entries.position", { number: index + 1, entryCount })}
      onClose={onClose}
    >
      {moves
        .filter(
          ({ targetIndex }) =>
            targetIndex !== index &&
            targetIndex >= 0 &&
            targetIndex < entryCount,
        )
        .map(({ name, icon, targetIndex }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`entries.${name}`)}
            trailing={null}
            onPress={() => {
              onClose();
              onMove(targetIndex);
            }}
          />
        ))}
      <Row
        destructive
        icon="trash-can-outline"
        title={t("entry.delete")}
        trailing={null}
        onPress={() => {
          onClose();
          onDelete();
        }}
      />
    </Sheet>
  );
}
