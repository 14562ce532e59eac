import { type ReactNode, useState } from "react";

import type { IconName } from "@/common/components/Icon";
import { OptionSheet, type SheetOption } from "@/common/components/OptionSheet";
import { Row } from "@/common/components/Row";

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: readonly SheetOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Shows the selected option, and opens a sheet to select another. */
export function OptionRow<Value extends string>({
  icon,
  ...sheetProps
}: OptionRowProps<Value>): ReactNode {
  const { title, options, selectedValue } = sheetProps;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row
        icon={icon}
        title={title}
        value={options.find(({ value }) => value === selectedValue)?.title}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
