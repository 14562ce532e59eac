import {
  previewContent,
  summarizeImport,
} from "../../../../../dev/testing/importFixtures";

/** The result for one match with the keyword `a`. JSON is valid YAML. */
function convertMatch(match, document = {}) {
  const yaml = JSON.stringify({
    ...document,
    matches: [{ trigger: "a", ...match }],
  });
  const summary = summarizeImport(yaml);
  return summary["::a"]?.[0] ?? summary.a;
}

const buildVariable = (name, type, params = {}) => ({ name, type, params });
const convertVariable = (type, params) =>
  convertMatch({ replace: "{{x}}", vars: [buildVariable("x", type, params)] });
const buildNesting = (trigger, nested) => ({
  trigger,
  replace: `${trigger}{{x}}`,
  vars: [buildVariable("x", "match", { trigger: nested })],
});
const summarizeMatches = (matches) =>
  summarizeImport(JSON.stringify({ matches }));

describe("a match", () => {
  it.each([
    ["a cursor", { replace: "<b>$|$</b>" }, "<b>{cursor}</b>"],
    ["escaped braces", { replace: "\\{\\{x\\}\\}" }, "{{x}}"],
    ["one escaped brace", { replace: "\\{x\\}" }, "\\{x\\}"],
    ["an escaped brace in a form", { form: "\\{[[x]]\\}" }, "{ [input:x] }"],
    ["a form", { form: "Hi [[name]]" }, "Hi [input:name]"],
    ["a form in the old syntax", { form: "Hi {{name}}" }, "Hi [input:name]"],
    [
      "a default choice",
      {
        form: "[[n]]",
        form_fields: { n: { type: "list", values: "S\nM\n", default: "M" } },
      },
      "[input:n=M|S]",
    ],
    ["HTML", { html: "<b>x</b>" }, "html"],
    ["an image", { image_path: "x.png" }, "image"],
    ["no content", {}, "malformed"],
    ["an undefined variable", { replace: "{{x}}" }, "unknownVariable"],
  ])("with %s", (_title, match, expected) => {
    expect(convertMatch(match)).toBe(expected);
  });

  it("keeps every scalar as a string", () => {
    const yaml =
      "matches:\n- {trigger: 007, replace: 1.10}\n- {trigger: no, replace: null}";
    expect(summarizeImport(yaml)).toEqual({
      "::007": ["1.10"],
      "::no": ["null"],
    });
  });

  it("gives a trigger for each of its triggers", () => {
    expect(
      summarizeMatches([{ triggers: [":a", ":b"], replace: "x" }]),
    ).toEqual({ "::a": ["x"], "::b": ["x"] });
  });

  it("inherits merged keys", () => {
    const yaml =
      "base: &base {replace: x}\nmatches:\n- {<<: *base, trigger: a}";
    expect(summarizeImport(yaml)).toEqual({ "::a": ["x"] });
  });

  it("is listed by its regex", () => {
    expect(summarizeMatches([{ regex: "a+", replace: "x" }])).toEqual({
      "a+": "regex",
    });
  });
});

describe("a variable", () => {
  it.each([
    ["echo", { echo: "{time}" }, "\\{time}"],
    ["echo", { echo: "{{x}}" }, "malformed"],
    ["date", { format: "%-d %B at %H:%M" }, "{date:d MMMM} at {time:HH:mm}"],
    ["date", { format: "%F", offset: "-86400" }, "{date-1d:yyyy-MM-dd}"],
    ["date", { format: "%m%b" }, "{date:MM}{date:MMM}"],
    ["date", { format: "%F", offset: "30" }, "date"],
    ["date", { format: "%U" }, "date"],
    ["date", { format: "%R", tz: "Asia/Tokyo" }, "date"],
    ["choice", { values: [{ label: "One", id: "1" }, "2"] }, "[input:x=1|2]"],
    ["choice", { values: ["a|b", "c"] }, "prompt"],
    ["shell", {}, "shell"],
    ["script", {}, "script"],
    ["clipboard", {}, "clipboard"],
    ["random", {}, "random"],
  ])("of type %s with %j gives %s", (type, params, expected) => {
    expect(convertVariable(type, params)).toBe(expected);
  });

  it("of two forms keeps their fields apart", () => {
    const vars = [buildVariable("f", "form"), buildVariable("g", "form")];
    expect(convertMatch({ replace: "{{f.n}} {{g.n}}", vars })).toBe(
      "[input:n] [input:g.n]",
    );
  });

  const globals = {
    global_vars: [buildVariable("team", "echo", { echo: "Ops" })],
  };

  it("is referenced when it is a global echo", () => {
    expect(convertMatch({ replace: "{{ team }}" }, globals)).toBe("{var:team}");
  });

  it("is imported when it is a global echo", () => {
    expect(previewContent(JSON.stringify(globals)).variables).toEqual([
      { name: "team", value: "Ops" },
    ]);
  });

  it("hides a global of the same name", () => {
    const vars = [buildVariable("team", "echo", { echo: "Sales" })];
    expect(convertMatch({ replace: "{{team}}", vars }, globals)).toBe("Sales");
  });

  it("is injected into a default value", () => {
    const match = {
      form: "[[n]]",
      form_fields: { n: { default: "{{team}}" } },
    };
    expect(convertMatch(match, globals)).toBe("[input:n=Ops]");
  });
});

describe("a nested match", () => {
  it("becomes a reference", () => {
    const matches = [buildNesting("a", "b"), { trigger: "b", replace: "x" }];
    expect(summarizeMatches(matches)["::a"]).toEqual(["a{trigger:b}"]);
  });

  it("is inlined when it is not the first entry of its trigger", () => {
    const matches = [
      { trigger: "B", replace: "upper" },
      { trigger: "b", replace: "lower" },
      buildNesting("a", "b"),
    ];
    expect(summarizeMatches(matches)["::a"]).toEqual(["alower"]);
  });

  it("is inlined where it would be a fourth level", () => {
    const matches = ["ab", "bc", "cd", "de"].map(([outer, inner]) =>
      buildNesting(outer, inner),
    );
    expect(
      summarizeMatches([...matches, { trigger: "e", replace: "x" }])["::a"],
    ).toEqual(["ab{trigger:c}"]);
  });

  it.each([
    ["skipped", [{ trigger: "b", html: "x" }], "nestedSkipped"],
    ["circular", [buildNesting("b", "a")], "nestedSkipped"],
    ["missing", [], "nestedMissing"],
  ])("that is %s skips the outer one", (_title, matches, expected) => {
    expect(summarizeMatches([buildNesting("a", "b"), ...matches]).a).toBe(
      expected,
    );
  });
});

it("lists an imported file as skipped", () => {
  expect(summarizeImport("imports: [more.yml]\nmatches: []")).toEqual({
    "more.yml": "otherFile",
  });
});
