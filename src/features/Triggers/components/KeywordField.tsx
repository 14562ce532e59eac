import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "@/common/components/TextField";
import { countCharacters } from "@/common/utils/text";

import { MAX_KEYWORD_LENGTH } from "../domain/keyword";
import type { KeywordError } from "../domain/validateTrigger";
import { useLibrary } from "../services/useLibrary";

interface KeywordFieldProps extends Omit<
  ComponentProps<typeof TextField>,
  "label" | "error"
> {
  value: string;
  error?: KeywordError;
}

export function KeywordField({
  error,
  ...fieldProps
}: KeywordFieldProps): ReactNode {
  const { t } = useTranslation("triggers");
  const prefix = useLibrary((state) => state.prefix);
  return (
    <TextField
      variant="keyword"
      autoCapitalize="none"
      autoCorrect={false}
      label={t("keyword.label")}
      hint={t("keyword.hint")}
      counter={`${countCharacters(fieldProps.value)}/${MAX_KEYWORD_LENGTH}`}
      error={
        error &&
        t(`keyword.errors.${error}`, { prefix, maxLength: MAX_KEYWORD_LENGTH })
      }
      {...fieldProps}
    />
  );
}
