import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { Section } from "@/common/components/Section";
import { truncateText } from "@/common/utils/text";

import { type RenderContext, renderSegment } from "../domain/renderTemplate";
import type { FlatSegment } from "../domain/segments";
import { useRenderContext } from "../services/useRenderContext";
import { TokenLabel } from "./TokenLabel";

const MAX_PREVIEW_LENGTH = 2000;
const CARET = "|";
const ELLIPSIS = "…";

function renderSpans(
  segments: readonly FlatSegment[],
  context: RenderContext,
): ReactNode[] {
  const spans: ReactNode[] = [];
  const cursorIndex = segments.findIndex(({ type }) => type === "cursor");
  let remainingLength = MAX_PREVIEW_LENGTH;
  for (const [index, segment] of segments.entries()) {
    const label =
      segment.type === "prompt"
        ? segment.values[0] || segment.label
        : index === cursorIndex && CARET;
    const text = label || renderSegment(segment, context);
    const visibleText = truncateText(text, remainingLength);
    spans.push(
      label ? <TokenLabel key={index} label={visibleText} /> : visibleText,
    );
    remainingLength -= text.length;
    if (remainingLength < 0) return [...spans, ELLIPSIS];
  }
  return spans;
}

interface TemplatePreviewProps {
  segments: readonly FlatSegment[];
}

/** The start of what `segments` expand to now, with prompts drawn as labels. */
export function TemplatePreview({ segments }: TemplatePreviewProps): ReactNode {
  const { t } = useTranslation("templates");
  const context = useRenderContext();
  return (
    <Section title={t("preview")}>
      <Card padded>
        <AppText testID="template-preview">
          {renderSpans(segments, context)}
        </AppText>
      </Card>
    </Section>
  );
}
