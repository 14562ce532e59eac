import type { ReactNode } from "react";

import { Row, type RowProps } from "./Row";
import { SwitchIndicator } from "./SwitchIndicator";

interface SwitchRowProps extends Pick<
  RowProps,
  "title" | "description" | "icon" | "leading" | "badge" | "disabled"
> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function SwitchRow({
  checked,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={<SwitchIndicator checked={checked} />}
    />
  );
}
