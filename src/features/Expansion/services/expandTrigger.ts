import {
  collectPrompts,
  type FlatTemplate,
  flattenTemplate,
} from "@/features/Templates/domain/flattenTemplate";
import { renderTemplate } from "@/features/Templates/domain/renderTemplate";
import {
  type FileContent,
  isFileEntry,
  type Trigger,
} from "@/features/Triggers/domain/models";
import {
  getTemplateSource,
  resolveReference,
} from "@/features/Triggers/domain/references";

import type { EditTarget } from "../domain/edit";
import type { Answers } from "../domain/prompts";
import { type ExpansionLog, planUndo } from "../domain/undo";
import {
  computeUseRecord,
  planUse,
  planUseReversal,
  type UseRecord,
} from "../domain/uses";
import { editField } from "./editField";
import { type Engine, enterState, type Expansion, IDLE } from "./engineState";
import { showMessage, showPicker, showPrompts } from "./surfaces";

async function recordUse(
  { services: { library, premium, platform } }: Engine,
  { trigger, entry }: Expansion,
  nestedTriggerIds: readonly string[] = [],
): Promise<UseRecord> {
  const use = { triggerId: trigger.id, entryId: entry.id, nestedTriggerIds };
  let record: UseRecord = [];
  try {
    await library.commitChange((state) => {
      record = computeUseRecord(state, use, {
        isPremium: premium.store.getState().premium,
        timestamp: platform.clock.getCurrentTime(),
      });
      return planUse(record);
    });
    return record;
  } catch (error) {
    // The text is in the field regardless, so it must stay undoable.
    platform.crashReporter.reportError(error);
    return [];
  }
}

function rejectAsTooLarge(engine: Engine, trigger: Trigger): Promise<void> {
  enterState(engine, IDLE);
  return showMessage(engine, "tooLarge", trigger);
}

/** `answers` is null when the prompts of `template` were not asked. */
export async function insertTemplate(
  engine: Engine,
  expansion: Expansion,
  { segments, nestedTriggerIds }: FlatTemplate,
  answers: Answers | null,
): Promise<void> {
  const { platform, variables } = engine.services;
  const { target, trigger } = expansion;
  const rendered = renderTemplate(segments, {
    answers: answers ?? new Map(),
    findVariableValue: variables.findVariableValue,
    timestamp: platform.clock.getCurrentTime(),
    locale: platform.getDeviceLocale(),
  });
  if (!rendered) return rejectAsTooLarge(engine, trigger);

  await editField(engine, async (replaceRange) => {
    const outcome = await replaceRange({ target, replacement: rendered });
    if (outcome.status === "failed") {
      await showMessage(engine, "editFailed", trigger, () =>
        engine.openHelper(rendered.text),
      );
    }
    if (outcome.status !== "applied") return;

    const { text, caretIndex, editedAt, wasInterrupted } = outcome;
    const use = await recordUse(engine, expansion, nestedTriggerIds);
    if (!wasInterrupted && engine.field.fieldId === target.fieldId)
      engine.field.undoLog = { target, text, caretIndex, editedAt, use };
    if (!answers && collectPrompts(segments).length > 0)
      await showMessage(engine, "promptsEmpty", trigger);
  });
}

function shareFile(
  engine: Engine,
  expansion: Expansion,
  { filePath, mimeType }: FileContent,
): Promise<void> {
  const { platform, entryFiles } = engine.services;
  const { target, trigger } = expansion;
  const uri = entryFiles.getFileUri(filePath);

  const openShareSheet = (): Promise<void> => {
    const { requestId } = engine.createPresentation();
    engine.shareAction = { requestId, run: () => recordUse(engine, expansion) };
    return engine.editor.shareFile({ requestId, uri, mimeType });
  };

  return editField(engine, async (replaceRange) => {
    if ((await platform.fileSystem.getFileSize(uri)) === null)
      return showMessage(engine, "fileMissing", trigger);
    const outcome = await replaceRange({
      target,
      replacement: { text: "", cursorIndex: null },
    });
    if (outcome.status === "applied") await openShareSheet();
    if (outcome.status === "failed")
      await showMessage(engine, "fileEditFailed", trigger, openShareSheet);
  });
}

export function expandEntry(
  engine: Engine,
  expansion: Expansion,
): Promise<void> {
  const { trigger, entry } = expansion;
  if (isFileEntry(entry)) return shareFile(engine, expansion, entry);

  const { state } = engine.getLibrary();
  const source = getTemplateSource(trigger.id, entry);
  const template =
    source &&
    flattenTemplate(source, (reference) => resolveReference(state, reference));
  if (!template) return rejectAsTooLarge(engine, trigger);

  const asksPrompts =
    engine.services.premium.store.getState().premium &&
    collectPrompts(template.segments).length > 0;
  return asksPrompts
    ? showPrompts(engine, expansion, template)
    : insertTemplate(engine, expansion, template, null);
}

export function expandTrigger(
  engine: Engine,
  target: EditTarget,
  trigger: Trigger,
): Promise<void> {
  const [entry] = trigger.entries;
  return entry && trigger.entries.length === 1
    ? expandEntry(engine, { target, trigger, entry })
    : showPicker(engine, target, trigger);
}

export function undoExpansion(
  engine: Engine,
  log: ExpansionLog,
): Promise<void> {
  return editField(engine, async (replaceRange) => {
    const outcome = await replaceRange(planUndo(log, engine.field.text));
    if (outcome.status !== "applied") return;
    const { fieldId, startIndex, endIndex } = log.target;
    if (engine.field.fieldId === fieldId)
      engine.field.restoredRange = { startIndex, endIndex };
    await engine.services.library.commitChange(
      (state) => planUseReversal(state, log.use),
      { ignoresFreeLimits: true },
    );
  });
}
