import type { ReactNode } from "react";

import type { IconName } from "./Icon";
import { RadioRow } from "./RadioRow";
import { Sheet } from "./Sheet";

export interface SheetOption<Value> {
  value: Value;
  title: string;
  description?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single-choice sheet that closes on selection. */
export function OptionSheet<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map(({ value, ...rowProps }) => (
        <RadioRow
          key={value}
          {...rowProps}
          checked={value === selectedValue}
          onPress={() => {
            onSelect(value);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
