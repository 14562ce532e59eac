import { useNavigation } from "@react-navigation/native";
import type { ReactNode, RefObject } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { Notice } from "@/common/components/Notice";
import { Row } from "@/common/components/Row";
import { Section } from "@/common/components/Section";
import type { TextFieldHandle } from "@/common/components/TextField";
import { useServices } from "@/common/services/useServices";
import { RADIUS } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";
import { PremiumBadge } from "@/features/Premium/components/PremiumBadge";
import { FREE_ENTRY_LIMIT } from "@/features/Premium/domain/freeLimits";
import { useIsPremium } from "@/features/Premium/services/useIsPremium";

import { validateEntry } from "../../domain/validateTrigger";
import {
  type DraftSession,
  findSoleTextEntry,
  isBlankEntry,
} from "../../services/triggerDraftStore";
import { useLibrary } from "../../services/useLibrary";
import { EntryList, type ScrollRef } from "./EntryList";
import { TemplateField } from "./TemplateField";

interface EntriesSectionProps {
  session: DraftSession;
  showsErrors: boolean;
  textFieldRef: RefObject<TextFieldHandle | null>;
  scrollRef: ScrollRef;
}

export function EntriesSection({
  session,
  showsErrors,
  textFieldRef,
  scrollRef,
}: EntriesSectionProps): ReactNode {
  const { t } = useTranslation(["editor", "triggers"]);
  const styles = useStyles();
  const navigation = useNavigation();
  const { premium, triggerDraft } = useServices();
  const isPremium = useIsPremium();
  const draft = useStore(session.store, (state) => state.draft);
  const storedCount = useLibrary(
    ({ triggers }) => triggers.get(draft.id)?.entries.length ?? 0,
  );
  const entryCount = draft.entries.length;
  const soleEntry = findSoleTextEntry(draft);
  const canAddEntry = premium.allowsCount(
    "entryLimit",
    storedCount,
    entryCount + 1,
  );

  const openEntry = (entryId: string | undefined): void => {
    triggerDraft.setState({ session });
    navigation.navigate("EntryEditor", { entryId });
  };
  const addEntry = (): void => {
    // A blank entry is filled in first, so that none is left behind.
    if (canAddEntry) openEntry(draft.entries.find(isBlankEntry)?.id);
    else navigation.navigate("Paywall", { reason: "entryLimit" });
  };

  return (
    <Section
      title={t("entries.title")}
      detail={
        isPremium
          ? t("triggers:entryCount", { count: entryCount })
          : t("entries.freeCount", { entryCount, maxCount: FREE_ENTRY_LIMIT })
      }
    >
      {soleEntry ? (
        <>
          <TemplateField
            owner={draft}
            text={soleEntry.text}
            error={showsErrors ? validateEntry(soleEntry) : null}
            onChangeText={(text) => session.saveEntry({ ...soleEntry, text })}
            fieldRef={textFieldRef}
          />
          <Card>
            <Row
              icon="tune-variant"
              title={t("entries.options")}
              description={soleEntry.label || t("entries.optionsDescription")}
              value={
                soleEntry.remainingUses === null
                  ? undefined
                  : t("triggers:usesLeft", { count: soleEntry.remainingUses })
              }
              badge={soleEntry.remainingUses !== null && <PremiumBadge />}
              onPress={() => openEntry(soleEntry.id)}
            />
          </Card>
        </>
      ) : (
        <EntryList
          session={session}
          scrollRef={scrollRef}
          onOpenEntry={openEntry}
        />
      )}
      {showsErrors && !soleEntry && draft.entries.some(validateEntry) && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          text={t("entries.invalid")}
          onPress={() => openEntry(draft.entries.find(validateEntry)?.id)}
        />
      )}
      <Button
        variant="text"
        icon={canAddEntry ? "plus" : "lock"}
        label={t("entries.add")}
        onPress={addEntry}
        style={styles.addButton}
      />
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  addButton: {
    minHeight: 52,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADIUS.card,
    borderColor: colors.primary,
  },
}));
