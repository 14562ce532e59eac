import { type ReactNode, useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useAnimatedReaction } from "react-native-reanimated";
import Sortable, { useCommonValuesContext } from "react-native-sortables";
import { scheduleOnRN } from "react-native-worklets";

import { Icon } from "@/common/components/Icon";
import { TOUCH_TARGET_SIZE } from "@/common/theme/metrics";

/**
 * Requires a `Sortable.Grid` ancestor. The grid ignores a press until it has
 * measured its items, so the handle is disabled until then.
 */
export function DragHandle(viewProps: Omit<ViewProps, "style">): ReactNode {
  const { usesAbsoluteLayout } = useCommonValuesContext();
  const [isGridMeasured, setIsGridMeasured] = useState(false);
  useAnimatedReaction(
    () => usesAbsoluteLayout.value,
    (isMeasured) => {
      if (isMeasured) scheduleOnRN(setIsGridMeasured, true);
    },
  );

  return (
    <Sortable.Handle style={!isGridMeasured && styles.disabled}>
      <View {...viewProps} style={styles.handle}>
        <Icon name="drag-vertical" />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.45, pointerEvents: "none" },
});
