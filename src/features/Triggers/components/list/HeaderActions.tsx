import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { Chip } from "@/common/components/Chip";
import { IconButton } from "@/common/components/IconButton";
import { OptionSheet } from "@/common/components/OptionSheet";
import { useServices } from "@/common/services/useServices";
import { useSetting } from "@/common/settings/useSetting";

import { MenuSheet } from "../MenuSheet";

// Above this font scale the label of "Try it" would cut the screen's title.
const MAX_LABELED_FONT_SCALE = 1.3;

const SORTS = [
  { value: "name", icon: "sort-alphabetical-ascending" },
  { value: "mostUsed", icon: "trending-up" },
  { value: "recent", icon: "history" },
  { value: "manual", icon: "drag-vertical" },
] as const;

const DESTINATIONS = [
  { route: "Categories", icon: "tag-outline" },
  { route: "Variables", icon: "variable" },
  { route: "ImportExport", icon: "swap-vertical" },
] as const;

export function HeaderActions(): ReactNode {
  const { t } = useTranslation("triggerList");
  const navigation = useNavigation();
  const { settings, feedback } = useServices();
  const sort = useSetting("triggerSort");
  const { fontScale } = useWindowDimensions();
  const [openSheet, setOpenSheet] = useState<"sort" | "menu" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const TryItButton = fontScale > MAX_LABELED_FONT_SCALE ? IconButton : Chip;

  return (
    <>
      <TryItButton
        icon="flask-outline"
        label={t("tryIt")}
        onPress={() => navigation.navigate("TryIt")}
      />
      <IconButton
        icon="sort-variant"
        label={t("sort.action")}
        onPress={() => setOpenSheet("sort")}
      />
      <IconButton
        icon="dots-vertical"
        label={t("moreOptions")}
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "sort" && (
        <OptionSheet
          title={t("sort.title")}
          options={SORTS.map(({ value, icon }) => ({
            value,
            icon,
            title: t(`sort.${value}.title`),
            description: t(`sort.${value}.description`),
          }))}
          selectedValue={sort}
          onSelect={(triggerSort) =>
            feedback.runAction(() => settings.update({ triggerSort }))
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === "menu" && (
        <MenuSheet
          title={t("menu.title")}
          items={DESTINATIONS.map(({ route, icon }) => ({
            icon,
            title: t(`menu.${route}`),
            onPress: () => navigation.navigate(route),
          }))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
