import { buildTrigger } from "../../../../dev/testing/buildTrigger";
import { usesPremiumFeatures } from "./usesPremiumFeatures";

it.each([
  ["a temporary trigger", ["Hi"], { remainingUses: 2 }, true],
  [
    "a temporary entry",
    [{ kind: "text", text: "Hi", remainingUses: 1 }],
    {},
    true,
  ],
  ["a prompt in a later entry", ["Hi", "Hi [input:Name]"], {}, true],
  ["an escaped prompt", ["Hi \\[input:Name]"], {}, false],
  ["a date token", ["{date}"], {}, false],
])("classifies %s", (_description, entries, overrides, expected) => {
  expect(usesPremiumFeatures(buildTrigger("::a", entries, overrides))).toBe(
    expected,
  );
});
