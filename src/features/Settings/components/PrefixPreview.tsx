import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Icon } from "@/common/components/Icon";
import { Section } from "@/common/components/Section";
import { SPACING } from "@/common/theme/metrics";
import type { LibraryState } from "@/features/Triggers/domain/libraryState";

import { replacePrefix } from "../domain/planPrefixChange";
import { EXAMPLE_STEM } from "../domain/prefix";
import { PreviewList } from "./PreviewList";

const MAX_ROW_COUNT = 6;

interface PrefixPreviewProps {
  library: LibraryState;
  prefix: string;
}

/** The first keywords as they would be with `prefix`; an example in an empty library. */
export function PrefixPreview({
  library,
  prefix,
}: PrefixPreviewProps): ReactNode {
  const { t } = useTranslation(["settings", "triggers"]);
  const count = library.triggers.size;
  const keywords =
    count === 0
      ? [library.prefix + EXAMPLE_STEM]
      : Array.from(library.triggers.values(), ({ keyword }) => keyword);

  return (
    <Section
      title={t("prefix.preview")}
      detail={
        count === 0
          ? t("prefix.example")
          : t("triggers:triggerCount", { count })
      }
    >
      <PreviewList
        items={keywords}
        maxRowCount={MAX_ROW_COUNT}
        renderItem={(keyword) => (
          <KeywordChange
            key={keyword}
            keyword={keyword}
            newKeyword={replacePrefix(keyword, library.prefix, prefix)}
          />
        )}
      />
      {count > 0 && prefix !== library.prefix && (
        <AppText variant="secondary" color="secondaryText" style={styles.note}>
          {t("prefix.references")}
        </AppText>
      )}
    </Section>
  );
}

interface KeywordChangeProps {
  keyword: string;
  newKeyword: string;
}

function KeywordChange({ keyword, newKeyword }: KeywordChangeProps): ReactNode {
  const { t } = useTranslation("settings");
  const isChanged = keyword !== newKeyword;
  return (
    <View
      accessible
      aria-label={
        isChanged ? t("prefix.change", { keyword, newKeyword }) : keyword
      }
      style={styles.change}
    >
      {isChanged && (
        <>
          <AppText variant="code" color="secondaryText" style={styles.keyword}>
            {keyword}
          </AppText>
          <Icon name="arrow-right" size={18} />
        </>
      )}
      <AppText variant="keyword" color="primary" style={styles.keyword}>
        {newKeyword}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  keyword: { flex: 1 },
  note: { paddingHorizontal: SPACING.xs },
});
