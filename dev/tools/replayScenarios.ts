// Usage: npm run -s scenario:replay -- FILE
// Prints each scenario's outcome. Exits 1 when one differs from `expected`, and 2
// when FILE is not a scenario file. The format is described in docs/expansion.md.
import { readFileSync } from "node:fs";
import { isDeepStrictEqual } from "node:util";

import * as z from "zod";

import { replayScenario } from "../scenarios/replayScenario";
import {
  type Scenario,
  scenarioFileSchema,
  type ScenarioOutcome,
} from "../scenarios/scenarioSchema";

function listMismatches(
  { expected }: Scenario,
  outcome: ScenarioOutcome,
): string[] {
  return (Object.keys(expected) as (keyof ScenarioOutcome)[])
    .filter((key) => !isDeepStrictEqual(outcome[key], expected[key]))
    .map(
      (key) =>
        `${key} is ${JSON.stringify(outcome[key])}, expected ${JSON.stringify(expected[key])}`,
    );
}

async function replayFile(filePath: string | undefined): Promise<void> {
  if (!filePath) throw new Error("Usage: npm run -s scenario:replay -- FILE");
  const scenarios = scenarioFileSchema.parse(
    JSON.parse(readFileSync(filePath, "utf8")),
  );

  const results = [];
  for (const scenario of scenarios) {
    const { outcome, errors } = await replayScenario(scenario);
    const mismatches = listMismatches(scenario, outcome);
    for (const message of [...errors, ...mismatches])
      console.error(`${scenario.name}: ${message}`);
    if (mismatches.length > 0) process.exitCode = 1;
    results.push({ name: scenario.name, ...outcome });
  }
  console.log(JSON.stringify(results, null, 2));
}

replayFile(process.argv[2]).catch((error: unknown) => {
  console.error(
    error instanceof z.ZodError ? z.prettifyError(error) : String(error),
  );
  process.exitCode = 2;
});
