import { collectPrompts, flattenTemplate } from "./flattenTemplate";
import { renderTemplate } from "./renderTemplate";
import { MAX_TEXT_LENGTH } from "./segments";

function flattenRoot(templates) {
  const resolveTrigger = (name) =>
    name in templates
      ? { triggerId: name, text: templates[name], isLiteral: name === "link" }
      : null;
  return flattenTemplate(resolveTrigger("root"), resolveTrigger);
}

function renderRoot(templates, context = {}) {
  return renderTemplate(flattenRoot(templates).segments, {
    answers: new Map(),
    findVariableValue: () => undefined,
    timestamp: new Date(2027, 2, 4, 0, 5).getTime(),
    locale: { languageTag: "en-US", uses24HourClock: false },
    ...context,
  });
}

describe("nesting", () => {
  it.each([
    ["renders a cycle empty", { root: "A{trigger:root}B" }, "AB"],
    ["renders a missing trigger empty", { root: "A{trigger:other}B" }, "AB"],
    [
      "inserts a repeated trigger twice",
      { root: "{trigger:a}{trigger:a}", a: "x" },
      "xx",
    ],
    [
      "does not parse a URL",
      { root: "{trigger:link}", link: "a.com/{date}" },
      "a.com/{date}",
    ],
    [
      "stops below depth three",
      {
        root: "0{trigger:a}",
        a: "1{trigger:b}",
        b: "2{trigger:c}",
        c: "3{trigger:d}",
        d: "4",
      },
      "0123",
    ],
  ])("%s", (_title, templates, expected) => {
    expect(renderRoot(templates).text).toBe(expected);
  });

  it("reports each nested trigger once", () => {
    expect(
      flattenRoot({ root: "{trigger:a}{trigger:a}", a: "x" }).nestedTriggerIds,
    ).toEqual(["a"]);
  });

  it("collects outer and nested prompts once, in order", () => {
    const { segments } = flattenRoot({
      root: "[input:Order]{trigger:a}[input: Name ]",
      a: "[input:Name]",
    });
    expect(collectPrompts(segments).map(({ label }) => label)).toEqual([
      "Order",
      "Name",
    ]);
  });
});

describe("limits", () => {
  it("returns null past the token limit", () => {
    expect(
      flattenRoot({
        root: "{trigger:a}".repeat(200),
        a: "{cursor}".repeat(200),
      }),
    ).toBeNull();
  });

  it("returns null when nested text passes MAX_TEXT_LENGTH", () => {
    expect(
      flattenRoot({ root: "x{trigger:a}", a: "x".repeat(MAX_TEXT_LENGTH) }),
    ).toBeNull();
  });

  it("returns null when a variable passes MAX_TEXT_LENGTH", () => {
    expect(
      renderRoot(
        { root: "x{var:a}" },
        { findVariableValue: () => "x".repeat(MAX_TEXT_LENGTH) },
      ),
    ).toBeNull();
  });
});

it("inserts an answer without parsing it", () => {
  expect(
    renderRoot(
      { root: "[input:A]" },
      { answers: new Map([["A", "{date} $&"]]) },
    ).text,
  ).toBe("{date} $&");
});

it("reports the index of the first cursor", () => {
  expect(renderRoot({ root: "a{cursor}b{cursor}" })).toEqual({
    text: "ab",
    cursorIndex: 1,
  });
});

it.each([
  ["{date}", "en-US", false, "3/4/27"],
  ["{time}", "en-US", false, "12:05 AM"],
  ["{time}", "en-US", true, "00:05"],
  ["{time}", "es-ES", true, "0:05"],
  ["{time}", "de-DE", true, "00:05"],
  ["{time+10080m:d HH:mm}", "en-US", true, "11 00:05"],
  ["{date}", "de-DE", true, "04.03.27"],
  ["{date+14d:yyyy-MM-dd}", "en-US", false, "2027-03-18"],
  ["{time-10m:HH:mm}", "en-US", false, "23:55"],
  ["{date:do MMMM}", "en-GB", true, "4th March"],
  ["{date:EEEE, d 'de' MMMM}", "es-ES", true, "jueves, 4 de marzo"],
  ["{date:d MMMM}", "ru-RU", true, "4 марта"],
  ["{date:MMMM}", "ja-JP", true, "3月"],
  ["{date:PPP}", "de-DE", true, "4. März 2027"],
])(
  "renders %s in %s (24-hour %s) as %s",
  (root, languageTag, uses24HourClock, expected) => {
    expect(
      renderRoot({ root }, { locale: { languageTag, uses24HourClock } }).text,
    ).toBe(expected);
  },
);
