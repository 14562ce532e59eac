import combinationScenarios from "./combinations.json";
import { replayScenario } from "./replayScenario";
import { scenarioFileSchema } from "./scenarioSchema";
import typingScenarios from "./typing.json";
import unicodeScenarios from "./unicode.json";

describe("replayScenario", () => {
  it.each(
    scenarioFileSchema.parse([
      ...typingScenarios,
      ...combinationScenarios,
      ...unicodeScenarios,
    ]),
  )("$name", async (scenario) => {
    expect(await replayScenario(scenario)).toMatchObject({
      outcome: scenario.expected,
      errors: [],
    });
  });

  it("reports a step that is impossible, and continues", async () => {
    const steps = [{ selectEntry: "North" }, { typeText: "a" }];
    const [scenario] = scenarioFileSchema.parse([
      { name: "no picker", triggers: [], steps },
    ]);

    expect(await replayScenario(scenario)).toMatchObject({
      outcome: { field: "a‸" },
      errors: [expect.stringContaining("steps[0]")],
    });
  });
});
