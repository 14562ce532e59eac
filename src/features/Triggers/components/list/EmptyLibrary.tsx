import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { ExpansionIllustration } from "@/common/components/ExpansionIllustration";

import { useLibrary } from "../../services/useLibrary";

export function EmptyLibrary({
  onCreate,
}: {
  onCreate: () => void;
}): ReactNode {
  const { t } = useTranslation("triggerList");
  const navigation = useNavigation();
  const prefix = useLibrary((state) => state.prefix);
  return (
    <EmptyState
      picture={
        <ExpansionIllustration keyword={t("empty.sampleKeyword", { prefix })} />
      }
      title={t("empty.title")}
      message={t("empty.message")}
    >
      <Button label={t("empty.create")} onPress={onCreate} />
      <Button
        variant="text"
        label={t("empty.import")}
        onPress={() => navigation.navigate("ImportExport")}
      />
      <Button
        variant="text"
        label={t("empty.restore")}
        onPress={() => navigation.navigate("Backup", { intent: "restore" })}
      />
    </EmptyState>
  );
}
