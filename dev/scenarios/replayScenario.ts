import { createId } from "@/common/utils/createId";
import { buildEntryFilePath } from "@/features/Triggers/domain/entryFile";
import type { Entry } from "@/features/Triggers/domain/models";

import { addTriggers, buildEntry, buildTrigger } from "../testing/buildTrigger";
import {
  createTestServices,
  type TestServices,
} from "../testing/createTestServices";
import {
  createTypingSession,
  type TypingSession,
} from "../testing/typingSession";
import type {
  Scenario,
  ScenarioEntry,
  ScenarioOutcome,
  ScenarioStep,
} from "./scenarioSchema";

const STEP_DELAY_MS = 200;
const FINAL_DELAY_MS = 5000;

async function createEntry(
  { platform, entryFiles }: TestServices,
  entry: ScenarioEntry,
): Promise<Entry> {
  if ("text" in entry) return buildEntry({ ...entry, kind: "text" });
  if ("url" in entry) return buildEntry({ ...entry, kind: "link" });
  const filePath = buildEntryFilePath(createId(), entry.fileName);
  const bytes = new Uint8Array(1);
  await platform.fileSystem.writeBytes(entryFiles.getFileUri(filePath), bytes);
  return buildEntry({
    ...entry,
    kind: "file",
    filePath,
    mimeType: "application/octet-stream",
    sizeBytes: bytes.length,
  });
}

async function createScenarioServices(
  scenario: Scenario,
): Promise<TestServices> {
  const { premium, prefix, locale: languageTag, ignoresEdits } = scenario;
  const services = await createTestServices({ premium });
  const { platform, library, variables } = services;

  const { hour12 } = new Intl.DateTimeFormat(languageTag, {
    hour: "numeric",
  }).resolvedOptions();
  platform.device.store.setState({
    locale: { languageTag, uses24HourClock: !hour12 },
  });
  platform.textExpander.store.setState({ ignoresEdits });

  await library.commitChange(() => ({ prefix }));
  for (const [name, value] of Object.entries(scenario.variables)) {
    const error = await variables.saveVariable({ id: createId(), name, value });
    if (error) throw new Error(`saveVariable returned ${error}`);
  }
  const triggers = await Promise.all(
    scenario.triggers.map(async ({ keyword, entries, ...overrides }) =>
      buildTrigger(
        keyword,
        await Promise.all(entries.map((entry) => createEntry(services, entry))),
        overrides,
      ),
    ),
  );
  await addTriggers(services, triggers);
  return services;
}

function runStep(
  { platform }: TestServices,
  session: TypingSession,
  step: ScenarioStep,
): Promise<void> {
  if ("typeText" in step) return session.typeText(step.typeText);
  if ("insertText" in step) return session.insertText(step.insertText);
  if ("pressBackspace" in step)
    return session.pressBackspace(step.pressBackspace);
  if ("deleteCharacters" in step)
    return session.deleteCharacters(step.deleteCharacters);
  if ("clearField" in step) return session.clearField();
  if ("moveCaret" in step) return session.moveCaret(step.moveCaret);
  if ("switchField" in step) return session.switchField(step.switchField);
  if ("selectSuggestion" in step)
    return session.selectSuggestion(step.selectSuggestion);
  if ("selectEntry" in step) return session.selectEntry(step.selectEntry);
  if ("submitPrompts" in step) return session.submitPrompts(step.submitPrompts);
  if ("dismissOverlay" in step) return session.dismissOverlay();
  return platform.clock.advanceTime(STEP_DELAY_MS + step.advanceClockMs);
}

/** Chooses a target in each share sheet. The result fills with the file names. */
function acceptShares({ platform: { textExpander } }: TestServices): string[] {
  const fileNames: string[] = [];
  textExpander.store.subscribe(({ shareRequest }) => {
    if (!shareRequest) return;
    const { uri, requestId } = shareRequest;
    fileNames.push(decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1)));
    textExpander.store.setState({ shareRequest: null });
    textExpander.emitEvent("onShareTargetChosen", { requestId });
  });
  return fileNames;
}

/** `errors` lists the steps that were impossible, and what the engine reported. */
export async function replayScenario(
  scenario: Scenario,
): Promise<{ outcome: ScenarioOutcome; errors: string[] }> {
  const services = await createScenarioServices(scenario);
  const { platform, library } = services;
  const sharedFileNames = acceptShares(services);
  const session = createTypingSession(platform, {
    initialField: scenario.initialField,
    stepDelayMs: STEP_DELAY_MS,
  });

  const errors: string[] = [];
  for (const [stepIndex, step] of scenario.steps.entries()) {
    await runStep(services, session, step).catch((error: unknown) =>
      errors.push(`steps[${stepIndex}]: ${String(error)}`),
    );
  }
  await platform.clock.advanceTime(FINAL_DELAY_MS);

  const { prompts } = platform.textExpander.store.getState().overlays;
  const triggers = [...library.store.getState().triggers.values()];
  const { reportedErrors } = platform.device.store.getState();
  return {
    outcome: {
      field: session.getField(),
      keywords: triggers.map(({ keyword }) => keyword).sort(),
      suggestions: session.getSuggestions().map(({ title }) => title),
      entryLabels: session.getEntries().map(({ title }) => title),
      promptLabels:
        prompts?.kind === "prompts"
          ? prompts.fields.map(({ label }) => label)
          : [],
      sharedFileNames,
    },
    errors: [...errors, ...reportedErrors.map(String)],
  };
}
