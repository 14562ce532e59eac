import { getNextDemoStage } from "./demoStage";

const DEMO = { keyword: "::sig", expansionText: "Best regards" };

it.each([
  ["waiting", "::sig", "waiting"],
  ["waiting", "Hi Best regards", "expanded"],
  ["expanded", "Best regard", "expanded"],
  ["expanded", "::SIG", "undone"],
  ["undone", "::si", "undone"],
  ["undone", "", "waiting"],
] as const)("from %s, text %j leads to %s", (stage, text, expected) => {
  expect(getNextDemoStage(stage, text, DEMO)).toBe(expected);
});
