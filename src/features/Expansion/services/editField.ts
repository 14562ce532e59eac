import { buildEdit, type EditPlan } from "../domain/edit";
import type { TextChange } from "../domain/textChange";
import { type Engine, enterState, IDLE, NO_FIELD } from "./engineState";
import { createEventBacklog } from "./eventBacklog";
import { type EditOutcome, performEdit } from "./performEdit";

type ReplaceRange = (plan: EditPlan) => Promise<EditOutcome>;

/** Locates `change`, which the user made during the edit, in the edit's result. */
function rebaseInsertion(
  change: TextChange | null,
  { text, caretIndex, typedText }: Extract<EditOutcome, { status: "applied" }>,
): TextChange | null {
  const insertedText = change?.insertedText;
  if (!insertedText || !typedText.endsWith(insertedText)) return null;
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

  const replaceRange: ReplaceRange = async (plan) => {
    const { target } = plan;
    const outcome = await performEdit(context, plan);
    if (engine.field.fieldId !== target.fieldId) return outcome;
    const { text, caretIndex } =
      outcome.status === "applied" ? outcome : target;
    engine.field = {
      ...NO_FIELD,
      fieldId: target.fieldId,
      text,
      caretIndex,
      requestedText: buildEdit(plan).resultText,
    };
    if (outcome.status === "applied")
      backlog.lastUserChange = rebaseInsertion(backlog.lastUserChange, outcome);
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
