import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/common/components/Chip";
import { FormDialog } from "@/common/components/FormDialog";
import { TextField } from "@/common/components/TextField";

import {
  buildDateSegment,
  type DateForm,
  isValidFormAmount,
  isValidFormPattern,
} from "../domain/dateForm";
import type { DateSegment } from "../domain/segments";
import { ChipRow } from "./ChipRow";
import { TemplatePreview } from "./TemplatePreview";
import type { TokenPickerProps } from "./tokenPickerProps";

const UNITS = { date: ["d", "w", "M", "y"], time: ["m", "h"] } as const;
const INITIAL_PATTERNS = { date: "d MMMM yyyy", time: "HH:mm" };

interface CustomDateDialogProps extends TokenPickerProps {
  type: DateSegment["type"];
  initialOffset: DateSegment["offset"];
}

export function CustomDateDialog({
  type,
  initialOffset,
  onInsert,
  onClose,
}: CustomDateDialogProps): ReactNode {
  const { t } = useTranslation("templates");
  const [initialForm] = useState<DateForm>({
    type,
    pattern: INITIAL_PATTERNS[type],
    amount: String(initialOffset?.amount ?? 0),
    unit: initialOffset?.unit ?? UNITS[type][0],
  });
  const [form, setForm] = useState(initialForm);
  const token = buildDateSegment(form);

  return (
    <FormDialog
      title={t(`date.title.${type}`)}
      submitLabel={t("insert")}
      hasUnsavedChanges={form !== initialForm}
      onSubmit={() => token && onInsert(token)}
      onClose={onClose}
    >
      <TextField
        variant="code"
        autoCapitalize="none"
        autoCorrect={false}
        label={t("date.pattern")}
        hint={t(`date.patternHint.${type}`)}
        error={isValidFormPattern(form) ? undefined : t("date.patternInvalid")}
        defaultValue={form.pattern}
        onChangeText={(pattern) => setForm({ ...form, pattern })}
      />
      <TextField
        keyboardType="numeric"
        label={t("date.amount")}
        hint={t("date.amountHint")}
        error={isValidFormAmount(form) ? undefined : t("date.amountInvalid")}
        defaultValue={form.amount}
        onChangeText={(amount) => setForm({ ...form, amount })}
      />
      <ChipRow>
        {UNITS[type].map((unit) => (
          <Chip
            key={unit}
            label={t(`date.units.${unit}`)}
            selected={unit === form.unit}
            onPress={() => setForm({ ...form, unit })}
          />
        ))}
      </ChipRow>
      <TemplatePreview segments={token ? [token] : []} />
    </FormDialog>
  );
}
