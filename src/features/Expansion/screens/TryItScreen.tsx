import { type ReactNode, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { Chip } from "@/common/components/Chip";
import { EmptyState } from "@/common/components/EmptyState";
import { IconButton } from "@/common/components/IconButton";
import { StackScreen } from "@/common/components/StackScreen";
import type { ScreenProps } from "@/common/navigation/routes";
import { useServices } from "@/common/services/useServices";
import { useSetting } from "@/common/settings/useSetting";
import { SPACING } from "@/common/theme/metrics";
import { useLibrary } from "@/features/Triggers/services/useLibrary";

import {
  ExpandingField,
  type ExpandingFieldHandle,
} from "../components/ExpandingField";
import { MessageList } from "../components/MessageList";
import { useHelperText } from "../services/useHelperText";

const MAX_CHIP_COUNT = 12;

export function TryItScreen({ navigation }: ScreenProps<"TryIt">): ReactNode {
  const { t } = useTranslation(["tryIt", "common"]);
  const { feedback, platform } = useServices();
  const triggers = useLibrary((state) => state.triggers);
  const prefix = useLibrary((state) => state.prefix);
  const undoEnabled = useSetting("undoEnabled");
  const fieldRef = useRef<ExpandingFieldHandle>(null);
  const [text, setText] = useState("");
  const [messages, setMessages] = useState<string[]>([]);
  useHelperText(setText);

  // Ordered by a field that a use does not change, so that no chip moves under the finger.
  const keywords = useMemo(
    () =>
      [...triggers.values()]
        .sort(
          (first, second) =>
            second.updatedAt - first.updatedAt ||
            first.sortIndex - second.sortIndex,
        )
        .slice(0, MAX_CHIP_COUNT)
        .map(({ keyword }) => keyword),
    [triggers],
  );

  const copyText = (): void =>
    feedback.runAction(async () => {
      await platform.clipboard.setText(text);
      feedback.showMessage(t("common:copied"));
    });
  const sendMessage = (): void => {
    setMessages([...messages, text]);
    setText("");
  };

  return (
    <StackScreen title={t("title")}>
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        style={styles.body}
      >
        <MessageList messages={messages}>
          {keywords.length > 0 ? (
            <EmptyState
              picture="message-text-outline"
              title={t("intro.title")}
              message={t("intro.message", { prefix })}
            />
          ) : (
            <EmptyState
              picture="lightning-bolt"
              title={t("empty.title")}
              message={t("empty.message")}
            >
              <Button
                label={t("empty.action")}
                onPress={() => navigation.navigate("TriggerEditor")}
              />
            </EmptyState>
          )}
        </MessageList>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          style={styles.chipRow}
          contentContainerStyle={styles.chips}
        >
          {keywords.map((keyword) => (
            <Chip
              key={keyword}
              label={keyword}
              onPress={() => fieldRef.current?.insertText(keyword)}
            />
          ))}
        </ScrollView>
        <View style={styles.composer}>
          <ExpandingField
            ref={fieldRef}
            label={t("message")}
            value={text}
            onChangeText={setText}
            actions={
              <>
                <IconButton
                  icon="content-copy"
                  label={t("common:copy")}
                  disabled={text === ""}
                  onPress={copyText}
                />
                <IconButton
                  icon="send"
                  color="primary"
                  label={t("send")}
                  disabled={text.trim() === ""}
                  onPress={sendMessage}
                />
              </>
            }
          />
          {undoEnabled && (
            <AppText variant="secondary" color="secondaryText">
              {t("undoHint")}
            </AppText>
          )}
        </View>
      </KeyboardAvoidingView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  chipRow: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  composer: {
    flexShrink: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
