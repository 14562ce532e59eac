import { type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";

import { Card } from "@/common/components/Card";
import { createStylesHook } from "@/common/theme/useTheme";

export interface PressableCardProps {
  /** Set it, true or false, to make the card a checkbox. */
  selected?: boolean;
  /** Controls at the start of the card, outside its own touch target. */
  leading?: ReactNode;
  /** Controls at the end of the card, outside its own touch target. */
  trailing?: ReactNode;
  /** Without it, only `leading` and `trailing` take presses. */
  onPress?: () => void;
  onLongPress?: () => void;
  children: ReactNode;
}

export function PressableCard({
  selected,
  leading,
  trailing,
  onPress,
  onLongPress,
  children,
}: PressableCardProps): ReactNode {
  const styles = useStyles();
  // A ripple would stop short of the controls, so the whole card is tinted.
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Card
      style={[
        styles.card,
        selected && styles.selected,
        isPressed && styles.pressed,
      ]}
    >
      {leading}
      {onPress ? (
        <Pressable
          role={selected === undefined ? "button" : "checkbox"}
          aria-checked={selected}
          onPress={onPress}
          onLongPress={onLongPress}
          onPressIn={() => setIsPressed(true)}
          onPressOut={() => setIsPressed(false)}
          style={styles.body}
        >
          {children}
        </Pressable>
      ) : (
        <View accessible style={styles.body}>
          {children}
        </View>
      )}
      {trailing}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: "row", alignItems: "center" },
  selected: { borderColor: colors.primary },
  pressed: { backgroundColor: colors.cardOutline },
  body: { flex: 1, alignSelf: "stretch", justifyContent: "center" },
}));
