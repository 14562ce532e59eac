import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/common/components/AppText";
import { truncateText } from "@/common/utils/text";

import { parseTemplate } from "../domain/parseTemplate";
import type { TokenSegment } from "../domain/segments";
import { TokenLabel } from "./TokenLabel";

// More than a summary can show, so that a cut token is never visible.
const MAX_PARSED_LENGTH = 400;

interface TemplateTextProps extends Omit<
  ComponentProps<typeof AppText>,
  "children"
> {
  template: string;
}

/** The start of `template` as a summary, with a label for each token that inserts text. */
export function TemplateText({
  template,
  ...textProps
}: TemplateTextProps): ReactNode {
  const { t } = useTranslation("templates");
  const segments = parseTemplate(
    truncateText(template.trimStart(), MAX_PARSED_LENGTH),
  ).filter((segment) => segment.type !== "cursor");

  const getTokenLabel = (token: TokenSegment): string => {
    if (token.type === "prompt") return token.label;
    if (token.type === "variable") return token.name;
    if (token.type === "trigger") return token.reference;
    return t(`tokens.${token.type}`);
  };

  return (
    <AppText {...textProps}>
      {segments.map((segment, index) =>
        segment.type === "text" ? (
          segment.text.replace(/\s+/g, " ")
        ) : (
          <TokenLabel key={index} label={getTokenLabel(segment)} />
        ),
      )}
    </AppText>
  );
}
