import type { ReactNode } from "react";

import { Icon } from "./Icon";
import { Row, type RowProps } from "./Row";

interface RadioRowProps extends Pick<
  RowProps,
  "title" | "description" | "icon" | "leading" | "badge" | "disabled"
> {
  checked: boolean;
  onPress: () => void;
}

export function RadioRow({ checked, ...rowProps }: RadioRowProps): ReactNode {
  return (
    <Row
      {...rowProps}
      role="radio"
      aria-checked={checked}
      trailing={
        <Icon
          name={checked ? "radiobox-marked" : "radiobox-blank"}
          color={checked ? "primary" : "secondaryText"}
        />
      }
    />
  );
}
