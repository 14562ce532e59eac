import type { ReactNode } from "react";

import type { IconName } from "@/common/components/Icon";
import { Row } from "@/common/components/Row";
import { Sheet } from "@/common/components/Sheet";

export interface MenuItem {
  icon: IconName;
  title: string;
  destructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
  onClose: () => void;
}

/** A sheet of commands that closes before the chosen one runs. */
export function MenuSheet({
  title,
  items,
  onClose,
}: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {items.map(({ onPress, ...rowProps }) => (
        <Row
          key={rowProps.title}
          {...rowProps}
          trailing={null}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
