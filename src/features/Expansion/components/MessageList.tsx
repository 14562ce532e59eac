import { type ComponentRef, type ReactNode, useRef } from "react";
import { ScrollView, View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { RADIUS, SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

interface MessageListProps {
  messages: readonly string[];
  /** Drawn while there is no message. */
  children: ReactNode;
}

export function MessageList({
  messages,
  children,
}: MessageListProps): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => {
        if (messages.length > 0) scrollRef.current?.scrollToEnd();
      }}
    >
      {messages.length === 0 && children}
      {messages.map((message, index) => (
        <View key={index} style={styles.bubble}>
          <AppText selectable color="onPrimary">
            {message}
          </AppText>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: "flex-end",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  bubble: {
    maxWidth: "85%",
    alignSelf: "flex-end",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.primary,
  },
}));
