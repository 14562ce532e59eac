import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Notice } from "@/common/components/Notice";
import { MAX_KEYWORD_LENGTH } from "@/features/Triggers/domain/keyword";

import type { PrefixConflict } from "../domain/planPrefixChange";
import { PreviewList } from "./PreviewList";

const MAX_ROW_COUNT = 50;

export function PrefixConflicts({
  conflicts,
}: {
  conflicts: readonly PrefixConflict[];
}): ReactNode {
  const { t } = useTranslation("settings");
  return (
    <>
      <Notice
        tone="error"
        icon="alert-circle-outline"
        text={t("prefix.blocked")}
      />
      <PreviewList
        items={conflicts}
        maxRowCount={MAX_ROW_COUNT}
        renderItem={({ keyword, reason }) => (
          <View accessible key={keyword}>
            <AppText variant="keyword" color="primary">
              {keyword}
            </AppText>
            <AppText variant="secondary" color="secondaryText">
              {t(`prefix.conflicts.${reason}`, {
                maxLength: MAX_KEYWORD_LENGTH,
              })}
            </AppText>
          </View>
        )}
      />
    </>
  );
}
