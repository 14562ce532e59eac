import type { ReactNode } from "react";

import { Row, type RowProps } from "@/common/components/Row";
import { truncateText } from "@/common/utils/text";

import type { Variable } from "../domain/variable";

const MAX_SUMMARY_LENGTH = 60;

interface VariableRowProps extends Pick<
  RowProps,
  "value" | "trailing" | "onPress"
> {
  variable: Variable;
}

export function VariableRow({
  variable,
  ...rowProps
}: VariableRowProps): ReactNode {
  const summary = truncateText(variable.value, MAX_SUMMARY_LENGTH);
  const ellipsis = summary === variable.value ? "" : "…";
  return (
    <Row
      {...rowProps}
      icon="variable"
      title={variable.name}
      description={summary.replace(/\s+/g, " ") + ellipsis}
    />
  );
}
