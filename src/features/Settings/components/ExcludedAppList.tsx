import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { SearchField } from "@/common/components/SearchField";
import { SPACING } from "@/common/theme/metrics";

import { type ListedApp, searchApps } from "../domain/appList";
import { useSetExcluded } from "../services/useSetExcluded";
import { ExcludedAppRow } from "./ExcludedAppRow";

export function ExcludedAppList({
  apps,
}: {
  apps: readonly ListedApp[];
}): ReactNode {
  const { t } = useTranslation("settings");
  const setExcluded = useSetExcluded();
  const [query, setQuery] = useState("");

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      style={styles.container}
    >
      <View style={styles.search}>
        <SearchField
          label={t("excludedApps.search")}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        data={searchApps(apps, query)}
        keyExtractor={({ packageName }) => packageName}
        renderItem={({ item }) => (
          <ExcludedAppRow app={item} onChange={setExcluded} />
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <AppText
            variant="secondary"
            color="secondaryText"
            style={styles.description}
          >
            {t("excludedApps.description")}
          </AppText>
        }
        ListEmptyComponent={
          <EmptyState
            picture="magnify"
            title={t("excludedApps.noResults.title")}
            message={t("excludedApps.noResults.message")}
          >
            <Button
              variant="tonal"
              label={t("excludedApps.noResults.action")}
              onPress={() => setQuery("")}
            />
          </EmptyState>
        }
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  list: { flexGrow: 1, paddingBottom: SPACING.lg },
  description: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
