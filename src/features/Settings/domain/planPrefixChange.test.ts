import * as fc from "fast-check";

import { normalizeKeyword } from "@/common/utils/text";
import { parseTemplate } from "@/features/Templates/domain/parseTemplate";
import {
  applyLibraryChange,
  EMPTY_LIBRARY,
  type LibraryState,
} from "@/features/Triggers/domain/libraryState";
import type { Trigger } from "@/features/Triggers/domain/models";
import { findReferencedTrigger } from "@/features/Triggers/domain/references";

import { buildTrigger } from "../../../../dev/testing/buildTrigger";
import { planPrefixChange } from "./planPrefixChange";

function buildState(savedTriggers: Trigger[], prefix = "::") {
  return applyLibraryChange(EMPTY_LIBRARY, { prefix, savedTriggers });
}

function applyPrefix(state: LibraryState, prefix: string) {
  const plan = planPrefixChange(state, prefix);
  if (plan.status !== "ready") throw new Error(`plan status is ${plan.status}`);
  return applyLibraryChange(state, plan.change);
}

function getText(state: LibraryState, triggerId: string) {
  const entry = state.triggers.get(triggerId)?.entries[0];
  return entry?.kind === "text" ? entry.text : "";
}

it("changes only the keyword of a trigger without references", () => {
  const trigger = buildTrigger("::Sig", ["a::b"], { useCount: 7 });
  expect(planPrefixChange(buildState([trigger]), ";")).toEqual({
    status: "ready",
    change: {
      prefix: ";",
      savedTriggers: [
        { ...trigger, keyword: ";Sig", normalizedKeyword: ";sig" },
      ],
    },
  });
});

it("replaces a prefix that was typed in full width", () => {
  const trigger = buildTrigger("：：sig");
  const state = applyPrefix(buildState([trigger]), ";");
  expect(state.triggers.get(trigger.id)?.keyword).toBe(";sig");
});

it.each([
  ["without the prefix", "{trigger:sig}", "{trigger:sig}"],
  ["with the prefix", "{trigger:::SIG}", "{trigger:sig}"],
  ["whose stem is another new keyword", "{trigger:;sig}", "{trigger:;;sig}"],
  ["whose stem starts with the prefix", "{trigger:::::x}", "{trigger:::x}"],
  ["that omits only the first prefix", "{trigger:::x}", "{trigger:::x}"],
  ["to a missing trigger", "{trigger:::gone}", "{trigger:gone}"],
  ["that would gain a target", "{trigger:;main}", "{trigger:;;main}"],
  ["that is escaped", "\\{trigger:::sig}", "\\{trigger:::sig}"],
])("converts a reference %s", (_case, template, expected) => {
  const trigger = buildTrigger("::main", [template]);
  const targets = ["::sig", "::;sig", "::::x"].map((keyword) =>
    buildTrigger(keyword),
  );
  const state = applyPrefix(buildState([trigger, ...targets]), ";");
  expect(getText(state, trigger.id)).toBe(expected);
});

it("accepts a keyword that reaches exactly 32 characters", () => {
  const state = buildState([buildTrigger(`::${"🙂".repeat(29)}`)]);
  expect(planPrefixChange(state, ";;;").status).toBe("ready");
});

it("names each keyword that would be too long", () => {
  const keyword = `::${"a".repeat(30)}`;
  const state = buildState([buildTrigger("::sig"), buildTrigger(keyword)]);
  expect(planPrefixChange(state, ";;;")).toEqual({
    status: "blocked",
    conflicts: [{ keyword, reason: "tooLong" }],
  });
});

it("names the keywords that would normalize to the same one", () => {
  // `I` and a combining dot compose to `İ`, which is read as `i`.
  const keywords = ["::a", "::\u0307a"];
  const state = buildState(keywords.map((keyword) => buildTrigger(keyword)));
  expect(planPrefixChange(state, "I")).toEqual({
    status: "blocked",
    conflicts: keywords.map((keyword) => ({ keyword, reason: "duplicate" })),
  });
});

it("names a trigger whose reference could not be written", () => {
  const state = buildState([
    buildTrigger("::main", ["{trigger:｝a}"]),
    buildTrigger("::｝a"),
    buildTrigger("::a"),
  ]);
  expect(planPrefixChange(state, "}")).toEqual({
    status: "blocked",
    conflicts: [{ keyword: "::main", reason: "brokenReference" }],
  });
});

it("keeps the target of every reference", async () => {
  const generateText = (maxLength: number) =>
    fc.string({
      unit: fc.constantFrom(":", ";", "a", "A"),
      minLength: 1,
      maxLength,
    });
  const listTargetIds = (state: LibraryState, triggerId: string) =>
    parseTemplate(getText(state, triggerId)).map(
      (segment) =>
        segment.type === "trigger" &&
        findReferencedTrigger(state, segment.reference)?.id,
    );

  const property = fc.property(
    generateText(2),
    generateText(2),
    fc.uniqueArray(generateText(3), {
      selector: normalizeKeyword,
      minLength: 8,
    }),
    fc.array(generateText(4), { minLength: 8 }),
    (previousPrefix, prefix, stems, references) => {
      const template = references.map((name) => `{trigger:${name}}`).join("");
      const trigger = buildTrigger(`${previousPrefix}main`, [template]);
      const targets = stems.map((stem) => buildTrigger(previousPrefix + stem));
      const state = buildState([trigger, ...targets], previousPrefix);
      expect(listTargetIds(applyPrefix(state, prefix), trigger.id)).toEqual(
        listTargetIds(state, trigger.id),
      );
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});
