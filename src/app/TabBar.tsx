import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Icon, type IconName } from "@/common/components/Icon";
import type { TabRoutes } from "@/common/navigation/routes";
import { RADIUS, SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Triggers: "lightning-bolt",
  QuickNotes: "note-text-outline",
  Settings: "cog-outline",
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const selectTab = (): void => {
          navigation.emit({
            type: "tabPress",
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(name);
        };
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            <View
              collapsable={false}
              style={[styles.indicator, isSelected && styles.selectedIndicator]}
            >
              <Icon
                name={TAB_ICONS[name]}
                color={isSelected ? "primary" : "inactiveTab"}
              />
            </View>
            <AppText
              variant="badge"
              color={isSelected ? "activeTab" : "inactiveTab"}
              maxFontSizeMultiplier={1.5}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: "row", backgroundColor: colors.tabBar },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  pressed: { opacity: 0.7 },
  indicator: {
    width: 64,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
  },
  selectedIndicator: { backgroundColor: colors.tabIndicator },
}));
