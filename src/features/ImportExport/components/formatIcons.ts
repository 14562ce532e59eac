import type { IconName } from "@/common/components/Icon";

import type { ImportFormat } from "../domain/sourceFile";

export const FORMAT_ICONS: Record<ImportFormat, IconName> = {
  espanso: "code-braces",
  textExpander: "text-box-outline",
  typingHero: "cellphone-text",
  gboard: "keyboard-outline",
  spreadsheet: "table",
  longhand: "lightning-bolt",
};
