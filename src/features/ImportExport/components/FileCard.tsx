import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/common/components/Card";
import { IconTile } from "@/common/components/IconTile";
import { Row } from "@/common/components/Row";

import type { ColumnMapping } from "../domain/sourceFile";
import type { FilePreview } from "../services/previewFile";
import { ColumnsDialog } from "./ColumnsDialog";
import { FORMAT_ICONS } from "./formatIcons";

interface FileCardProps {
  preview: FilePreview;
  onChangeColumns: (columns: ColumnMapping) => void;
}

/** The file's name and format. For a table, also the choice of columns. */
export function FileCard({
  preview: { fileName, format, layout },
  onChangeColumns,
}: FileCardProps): ReactNode {
  const { t } = useTranslation("importExport");
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <Card>
      <Row
        leading={<IconTile name={FORMAT_ICONS[format]} />}
        title={fileName}
        description={t(`formats.${format}`)}
      />
      {layout && (
        <Row
          icon="table-column"
          title={t("preview.columns.change")}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {layout && isDialogOpen && (
        <ColumnsDialog
          layout={layout}
          convertsMacros={format === "textExpander"}
          onApply={onChangeColumns}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Card>
  );
}
