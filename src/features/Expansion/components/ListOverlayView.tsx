import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppText } from "@/common/components/AppText";
import { IconTile } from "@/common/components/IconTile";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";
import { CONTENT_ICONS } from "@/features/Triggers/components/contentIcons";
import type {
  ListOverlay,
  OverlayAction,
  OverlayItem,
} from "@/platform/overlayModel";

import { OverlayCard } from "./OverlayCard";

interface ListOverlayViewProps {
  model: ListOverlay;
  onAction: (action: OverlayAction) => void;
}

/** The suggestion panel and the entry picker. */
export function ListOverlayView({
  model,
  onAction,
}: ListOverlayViewProps): ReactNode {
  const styles = useStyles();
  const { requestId } = model;
  const isHorizontal = model.orientation === "horizontal";
  return (
    <OverlayCard
      model={model}
      onClose={() => onAction({ requestId, type: "dismiss", values: [] })}
    >
      <ScrollView
        horizontal={isHorizontal}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        style={styles.list}
        contentContainerStyle={isHorizontal ? styles.tiles : styles.rows}
      >
        {model.items.map((item) => (
          <TouchableRipple
            key={item.id}
            borderless
            role="button"
            onPress={() =>
              onAction({ requestId, type: "select", itemId: item.id })
            }
            style={[
              isHorizontal && styles.tile,
              item.highlighted && styles.highlighted,
            ]}
          >
            <View style={isHorizontal ? styles.tileContent : styles.rowContent}>
              {!isHorizontal && <IconTile name={CONTENT_ICONS[item.icon]} />}
              <ItemLabels item={item} />
            </View>
          </TouchableRipple>
        ))}
      </ScrollView>
    </OverlayCard>
  );
}

function ItemLabels({ item }: { item: OverlayItem }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.labels}>
      <AppText
        variant={item.isKeyword ? "keyword" : "strong"}
        color={item.isKeyword ? "primary" : "text"}
        numberOfLines={1}
      >
        {item.title}
      </AppText>
      {item.subtitle !== "" && (
        <AppText variant="secondary" color="secondaryText" numberOfLines={1}>
          {item.subtitle}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { maxHeight: 210 },
  tiles: { gap: SPACING.sm, padding: SPACING.sm },
  rows: { paddingVertical: SPACING.xs },
  tile: {
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.surface,
  },
  highlighted: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  tileContent: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: 180,
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  rowContent: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  labels: { flexShrink: 1 },
}));
