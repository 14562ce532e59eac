import type { Clock } from "@/platform/clock";
import type { EditMethod, TextExpander } from "@/platform/textExpander";

import type { Edit } from "../domain/edit";
import { type EventBacklog, waitForEvent } from "./eventBacklog";
import { createResultDetector, type Detection } from "./resultDetector";

/** Without an echo, the field is read 300 ms and 1 s after the edit. */
const READ_DELAYS_MS = [300, 700];

export interface EditContext {
  editor: TextExpander;
  clock: Clock;
  backlog: EventBacklog;
  /** During a repair: the text with which a late `setText` first overwrote the field. */
  lateResultText?: string;
}

/** Watches the field until it shows the result of the dispatched `edit`. */
export async function verifyEdit(
  { editor, clock, backlog, lateResultText }: EditContext,
  edit: Edit,
  method: EditMethod,
): Promise<Detection | { status: "fieldLost" }> {
  const { fieldId } = edit.target;
  const detector = createResultDetector(
    backlog,
    edit,
    method === "setText" ? lateResultText : undefined,
  );

  for (const delayMs of READ_DELAYS_MS) {
    const timeout = clock.waitForDelay(delayMs);
    do {
      const result = detector.findInBacklog();
      if (result) return result;
      if (backlog.lostFieldIds.has(fieldId)) return { status: "fieldLost" };
    } while (await waitForEvent(backlog, timeout));

    const snapshot = await editor.readField(fieldId);
    const result =
      detector.findInBacklog() ??
      (snapshot && detector.findInText(snapshot.text));
    if (result) return result;
    if (!snapshot) return { status: "fieldLost" };
  }
  return detector.resolveTimeout();
}
