import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { Chip } from "@/common/components/Chip";
import { Dialog } from "@/common/components/Dialog";
import { Notice } from "@/common/components/Notice";
import { Section } from "@/common/components/Section";
import { SwitchRow } from "@/common/components/SwitchRow";
import { SPACING } from "@/common/theme/metrics";
import { truncateText } from "@/common/utils/text";

import type { ColumnMapping, TableLayout } from "../domain/sourceFile";

const FIELDS = ["keyword", "text", "label", "category"] as const;
type Field = (typeof FIELDS)[number];

const MAX_COLUMN_COUNT = 26;
const MAX_SAMPLE_LENGTH = 14;

interface ColumnsDialogProps {
  layout: TableLayout;
  /** Whether the current reading converts macros, which a spreadsheet's does not. */
  convertsMacros: boolean;
  onApply: (columns: ColumnMapping) => void;
  onClose: () => void;
}

export function ColumnsDialog({
  layout,
  convertsMacros,
  onApply,
  onClose,
}: ColumnsDialogProps): ReactNode {
  const { t } = useTranslation(["importExport", "common"]);
  const [columns, setColumns] = useState(layout.columns);

  const options = layout.firstRow
    .slice(0, MAX_COLUMN_COUNT)
    .map((cell, index) => {
      const letter = String.fromCharCode("A".charCodeAt(0) + index);
      const text = cell.trim().replace(/\s+/g, " ");
      const ellipsis = text.length > MAX_SAMPLE_LENGTH ? "…" : "";
      const sample = truncateText(text, MAX_SAMPLE_LENGTH) + ellipsis;
      return { index, label: sample ? `${letter} · ${sample}` : letter };
    });
  const getOptions = (
    field: Field,
  ): { index: number | null; label: string }[] =>
    field === "keyword" || field === "text"
      ? options
      : [{ index: null, label: t("preview.columns.none") }, ...options];

  return (
    <Dialog
      title={t("preview.columns.title")}
      onDismiss={onClose}
      actions={
        <>
          <Button variant="text" label={t("common:cancel")} onPress={onClose} />
          <Button
            label={t("preview.columns.apply")}
            disabled={columns.keyword === columns.text}
            onPress={() => onApply(columns)}
          />
        </>
      }
    >
      {convertsMacros && (
        <Notice icon="table" text={t("preview.columns.macroWarning")} />
      )}
      <Card>
        <SwitchRow
          title={t("preview.columns.hasHeader")}
          checked={columns.hasHeader}
          onChange={(hasHeader) => setColumns({ ...columns, hasHeader })}
        />
      </Card>
      {FIELDS.map((field) => (
        <Section key={field} title={t(`preview.columns.${field}`)}>
          <View
            role="radiogroup"
            aria-label={t(`preview.columns.${field}`)}
            style={styles.chips}
          >
            {getOptions(field).map(({ index, label }) => (
              <Chip
                key={label}
                label={label}
                selected={columns[field] === index}
                onPress={() => setColumns({ ...columns, [field]: index })}
              />
            ))}
          </View>
        </Section>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
    marginTop: -SPACING.sm,
  },
});
