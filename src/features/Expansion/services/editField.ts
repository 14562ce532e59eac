import type { RenderedText } from "@/features/Templates/domain/renderTemplate";

import { buildEdit, type EditTarget } from "../domain/edit";
import { type Engine, enterState, IDLE, NO_FIELD } from "./engineState";
import { createEventBacklog, type EventBacklog } from "./eventBacklog";
import { type EditOutcome, performEdit } from "./performEdit";

type ReplaceRange = (
  target: EditTarget,
  replacement: RenderedText,
) => Promise<EditOutcome>;

/** Locates the user's last insertion, which was made before the edit, in its result. */
function rebaseLastUserChange(
  { lastUserChange }: EventBacklog,
  text: string,
  caretIndex: number,
): EventBacklog["lastUserChange"] {
  const insertedText = lastUserChange?.insertedText;
  if (!insertedText || !text.endsWith(insertedText, caretIndex)) return null;
  const startIndex = caretIndex - insertedText.length;
  const beforeText = text.slice(0, startIndex) + text.slice(caretIndex);
  return {
    startIndex,
    insertedText,
    removedText: "",
    beforeText,
    text,
    caretIndex,
  };
}

/** Runs `work` in the `applying` state, which holds field events back until it ends. */
export async function editField(
  engine: Engine,
  work: (replaceRange: ReplaceRange) => Promise<void>,
): Promise<void> {
  const { editor, services } = engine;
  const backlog = createEventBacklog();
  const context = { editor, clock: services.platform.clock, backlog };

  const replaceRange: ReplaceRange = async (target, replacement) => {
    const outcome = await performEdit(context, target, replacement);
    if (engine.field.fieldId !== target.fieldId) return outcome;
    const { text, caretIndex } =
      outcome.status === "applied" ? outcome : target;
    engine.field = {
      ...NO_FIELD,
      fieldId: target.fieldId,
      text,
      caretIndex,
      requestedText: buildEdit(target, replacement).resultText,
    };
    if (outcome.status === "applied")
      backlog.lastUserChange = rebaseLastUserChange(backlog, text, caretIndex);
    return outcome;
  };

  enterState(engine, { type: "applying", backlog });
  try {
    await work(replaceRange);
  } finally {
    enterState(engine, IDLE);
    engine.replayBacklog(backlog);
  }
}
