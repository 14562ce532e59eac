import { buildTrigger } from "../../../../dev/testing/buildTrigger";
import { applyLibraryChange, EMPTY_LIBRARY } from "./libraryState";
import { usesPremiumFeatures } from "./usesPremiumFeatures";

const STATE = applyLibraryChange(EMPTY_LIBRARY, {
  savedTriggers: [buildTrigger("::hi", ["Hi [input:Name]"])],
});

it.each([
  ["a temporary trigger", ["Hi"], { remainingUses: 2 }, true],
  [
    "a temporary entry",
    [{ kind: "text", text: "Hi", remainingUses: 1 }],
    {},
    true,
  ],
  ["a prompt in a later entry", ["Hi", "Hi [input:Name]"], {}, true],
  ["a prompt in a nested trigger", ["{trigger:hi}"], {}, true],
  ["an escaped prompt", ["Hi \\[input:Name]"], {}, false],
  ["a date token", ["{date}"], {}, false],
])("classifies %s", (_description, entries, overrides, expected) => {
  expect(
    usesPremiumFeatures(STATE, buildTrigger("::a", entries, overrides)),
  ).toBe(expected);
});
