import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { TextField, type TextFieldHandle } from "@/common/components/TextField";
import { useServices } from "@/common/services/useServices";

import { normalizeUrl } from "../../domain/link";

interface LinkFieldProps {
  url: string;
  isInvalid: boolean;
  onChange: (url: string) => void;
  fieldRef: Ref<TextFieldHandle>;
}

export function LinkField({
  url,
  isInvalid,
  onChange,
  fieldRef,
}: LinkFieldProps): ReactNode {
  const { t } = useTranslation("editor");
  const { platform, feedback } = useServices();
  const normalizedUrl = normalizeUrl(url);

  const openLink = (): void => {
    if (normalizedUrl === null) return;
    platform.links
      .openUrl(normalizedUrl)
      .catch(() => feedback.showMessage(t("link.noApp")));
  };

  return (
    <>
      <TextField
        ref={fieldRef}
        variant="code"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        label={t("link.label")}
        placeholder={t("link.placeholder")}
        hint={
          normalizedUrl === null || normalizedUrl === url
            ? t("link.hint")
            : t("link.normalizedHint", { url: normalizedUrl })
        }
        error={isInvalid ? t("link.invalid") : undefined}
        value={url}
        onChangeText={onChange}
      />
      <Button
        variant="tonal"
        icon="open-in-new"
        label={t("link.open")}
        disabled={normalizedUrl === null}
        onPress={openLink}
      />
    </>
  );
}
