import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { FlatList, View } from "react-native";

import type { Trigger } from "../../domain/models";
import { listStyles } from "./listStyles";

interface VirtualizedTriggerListProps {
  triggers: readonly Trigger[];
  /** The list scrolls to the top when this changes. */
  scrollResetKey: string;
  header?: ReactElement;
  emptyState: ReactElement;
  renderTrigger: (trigger: Trigger) => ReactNode;
}

export function VirtualizedTriggerList({
  triggers,
  scrollResetKey,
  header,
  emptyState,
  renderTrigger,
}: VirtualizedTriggerListProps): ReactNode {
  const listRef = useRef<FlatList<Trigger>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      data={triggers}
      renderItem={({ item }) => (
        <View style={listStyles.item}>{renderTrigger(item)}</View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={listStyles.content}
    />
  );
}
