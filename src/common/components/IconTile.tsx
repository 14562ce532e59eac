import type { ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook } from "@/common/theme/useTheme";

import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  name: IconName;
  size?: number;
}

export function IconTile({ name, size = 40 }: IconTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3 },
      ]}
    >
      <Icon name={name} size={size * 0.55} color="onPrimaryContainer" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.primaryContainer,
  },
}));
