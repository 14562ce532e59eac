import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { AppText } from "@/common/components/AppText";
import { IconButton } from "@/common/components/IconButton";
import { useServices } from "@/common/services/useServices";
import { MOTION_MS } from "@/common/theme/metrics";

import type { Trigger } from "../../domain/models";
import { useTriggerActions } from "../../services/useTriggerActions";
import { CARD_GAP, listStyles } from "./listStyles";

// The sortable grid mounts every item, so a long list is shown a page at a time.
const PAGE_SIZE = 40;

interface SortableTriggerListProps {
  /** Every trigger, in the manual order. */
  triggers: readonly Trigger[];
  header: ReactNode;
  renderTrigger: (trigger: Trigger) => ReactNode;
}

export function SortableTriggerList({
  triggers,
  header,
  renderTrigger,
}: SortableTriggerListProps): ReactNode {
  const { haptics } = useServices().platform;
  const { moveTrigger } = useTriggerActions();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const pageCount = Math.ceil(triggers.length / PAGE_SIZE);
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);
  const pageTriggers = useMemo(
    () => triggers.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE),
    [triggers, pageIndex],
  );

  const pagination = pageCount > 1 && (
    <Pagination
      pageIndex={pageIndex}
      pageCount={pageCount}
      onChange={(nextPageIndex) => {
        setRequestedPageIndex(nextPageIndex);
        scrollViewRef.current?.scrollTo({ y: 0, animated: false });
      }}
    />
  );

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listStyles.content}
    >
      {header}
      {pagination}
      <Sortable.Grid
        key={pageIndex}
        customHandle
        data={pageTriggers}
        renderItem={({ item }) => renderTrigger(item)}
        rowGap={CARD_GAP}
        scrollableRef={scrollViewRef}
        overDrag="vertical"
        dragActivationDelay={0}
        activeItemScale={1.02}
        activeItemShadowOpacity={0}
        inactiveItemOpacity={0.7}
        activationAnimationDuration={MOTION_MS.enter}
        dropAnimationDuration={MOTION_MS.exit}
        itemEntering={null}
        itemExiting={null}
        onDragStart={() => haptics.playEffect("dragStart")}
        onDragEnd={({ key, fromIndex, toIndex }) => {
          if (toIndex !== fromIndex) moveTrigger(key, toIndex - fromIndex);
        }}
      />
      {pagination}
    </Animated.ScrollView>
  );
}

interface PaginationProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
}

function Pagination({
  pageIndex,
  pageCount,
  onChange,
}: PaginationProps): ReactNode {
  const { t } = useTranslation("triggerList");
  const isFirstPage = pageIndex === 0;
  const isLastPage = pageIndex === pageCount - 1;
  return (
    <View style={styles.pagination}>
      <IconButton
        icon="page-first"
        label={t("page.first")}
        disabled={isFirstPage}
        onPress={() => onChange(0)}
      />
      <IconButton
        icon="chevron-left"
        label={t("page.previous")}
        disabled={isFirstPage}
        onPress={() => onChange(pageIndex - 1)}
      />
      <AppText variant="label" color="secondaryText" style={styles.pageLabel}>
        {t("page.position", { pageNumber: pageIndex + 1, pageCount })}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t("page.next")}
        disabled={isLastPage}
        onPress={() => onChange(pageIndex + 1)}
      />
      <IconButton
        icon="page-last"
        label={t("page.last")}
        disabled={isLastPage}
        onPress={() => onChange(pageCount - 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pagination: { flexDirection: "row", alignItems: "center" },
  pageLabel: { flex: 1, textAlign: "center" },
});
