import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/common/components/Chip";
import { Icon } from "@/common/components/Icon";
import { Row } from "@/common/components/Row";
import { Sheet } from "@/common/components/Sheet";

import { renderSegment } from "../domain/renderTemplate";
import type { DateSegment } from "../domain/segments";
import { formatToken } from "../domain/writeTemplate";
import { useRenderContext } from "../services/useRenderContext";
import { ChipRow } from "./ChipRow";
import { CustomDateDialog } from "./CustomDateDialog";
import type { TokenPickerProps } from "./tokenPickerProps";

const OFFSETS = {
  date: [
    { name: "today", offset: null },
    { name: "tomorrow", offset: { amount: 1, unit: "d" } },
    { name: "nextWeek", offset: { amount: 1, unit: "w" } },
    { name: "nextMonth", offset: { amount: 1, unit: "M" } },
    { name: "yesterday", offset: { amount: -1, unit: "d" } },
  ],
  time: [
    { name: "now", offset: null },
    { name: "nextHalfHour", offset: { amount: 30, unit: "m" } },
    { name: "nextHour", offset: { amount: 1, unit: "h" } },
    { name: "previousHour", offset: { amount: -1, unit: "h" } },
  ],
} as const;

const PATTERNS = {
  date: [null, "PPP", "d MMM", "EEEE", "yyyy-MM-dd"],
  time: [null, "HH:mm", "h:mm a", "HH:mm:ss"],
};

interface DateTokenSheetProps extends TokenPickerProps {
  type: DateSegment["type"];
}

export function DateTokenSheet({
  type,
  onInsert,
  onClose,
}: DateTokenSheetProps): ReactNode {
  const { t } = useTranslation("templates");
  const context = useRenderContext();
  const [selectedOffset, setSelectedOffset] =
    useState<DateSegment["offset"]>(null);
  const [isCustomizing, setIsCustomizing] = useState(false);
  if (isCustomizing) {
    return (
      <CustomDateDialog
        type={type}
        initialOffset={selectedOffset}
        onInsert={onInsert}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={t(`date.title.${type}`)} onClose={onClose}>
      <ChipRow scrollable>
        {OFFSETS[type].map(({ name, offset }) => (
          <Chip
            key={name}
            label={t(`date.offsets.${name}`)}
            selected={offset === selectedOffset}
            onPress={() => setSelectedOffset(offset)}
          />
        ))}
      </ChipRow>
      {PATTERNS[type].map((pattern) => {
        const token = { type, offset: selectedOffset, pattern };
        return (
          <Row
            key={pattern ?? ""}
            title={renderSegment(token, context)}
            description={formatToken(token)}
            trailing={<Icon name="plus" color="primary" />}
            onPress={() => onInsert(token)}
          />
        );
      })}
      <Row
        title={t("date.custom")}
        description={t("date.customDescription")}
        onPress={() => setIsCustomizing(true)}
      />
    </Sheet>
  );
}
