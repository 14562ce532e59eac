import type { ReactElement, ReactNode } from "react";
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
  return (
    <FlatList
      // A new list draws one screenful first; an updated one, its whole window.
      key={scrollResetKey}
      initialNumToRender={8}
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
