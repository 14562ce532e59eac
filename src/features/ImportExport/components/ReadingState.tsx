import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Card } from "@/common/components/Card";
import { IconTile } from "@/common/components/IconTile";
import { Row } from "@/common/components/Row";
import { Skeleton } from "@/common/components/Skeleton";
import { useColors } from "@/common/theme/useTheme";

/** The native spinner keeps turning while parsing blocks the JS thread. */
export function ReadingState({ fileName }: { fileName: string }): ReactNode {
  const { t } = useTranslation("importExport");
  const colors = useColors();
  return (
    <>
      <Card>
        <Row
          leading={<IconTile name="file-outline" />}
          title={fileName}
          description={t("preview.reading")}
          trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
        />
      </Card>
      <Skeleton rowCount={5} />
    </>
  );
}
