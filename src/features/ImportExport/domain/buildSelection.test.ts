import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import { createTestServices } from "../../../../dev/testing/createTestServices";
import { previewContent } from "../../../../dev/testing/importFixtures";
import { buildSelection } from "./buildSelection";

const CSV = '"a","Hi %snippet:b%"\n"b","Ana"';

it("inlines a nested trigger that is not selected", () => {
  const preview = previewContent(CSV);
  const selected = new Set([preview.added[0]]);
  const { triggers } = buildSelection(preview, selected, new Map());
  expect(triggers).toMatchObject([{ entries: [{ text: "Hi Ana" }] }]);
});

it.each([
  [["Bob"], "skip", "Hi Ana"],
  [["Bob"], "append", "Hi Ana"],
  [["Bob"], "replace", "Hi {trigger:b}"],
  [["Bob", "Ana"], "skip", "Hi Ana"],
  [["Ana", "Bob"], "skip", "Hi {trigger:b}"],
])(
  "with the nested trigger stored as %j and resolution %s, writes %s",
  async (storedTexts, resolution, expected) => {
    const services = await createTestServices();
    await addTriggers(services, [buildTrigger("::b", storedTexts)]);
    const preview = previewContent(CSV, services);

    const { triggers } = buildSelection(
      preview,
      new Set(preview.added),
      new Map([["::b", resolution]]),
    );

    expect(triggers[0].entries[0].text).toBe(expected);
  },
);
