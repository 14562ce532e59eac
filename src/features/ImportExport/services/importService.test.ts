import { FreeLimitError } from "@/features/Premium/domain/freeLimits";

import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import { createTestServices } from "../../../../dev/testing/createTestServices";
import {
  importContent,
  previewContent,
} from "../../../../dev/testing/importFixtures";

const CSV = "keyword,text,category\nsig,New,Mail\nbrb,Be right back,Chat";
const YAML = `
global_vars: [{ name: team, type: echo, params: { echo: Ops } }]
matches: [{ trigger: a, replace: "{{team}}" }]`;

let services;
beforeEach(async () => {
  services = await createTestServices({ premium: true });
});

/** The stored data, as a restart reads it. */
async function readStoredData() {
  const { library, variables } = await createTestServices({
    platform: services.platform,
  });
  const { triggers, categories } = library.store.getState();
  return { triggers, categories, ...variables.store.getState() };
}

function getEntryTexts(keyword) {
  const { triggersByNormalizedKeyword } = services.library.store.getState();
  return triggersByNormalizedKeyword
    .get(keyword)
    ?.entries.map(({ text }) => text);
}

it.each([
  ["skip", ["Old"]],
  ["replace", ["New"]],
  ["append", ["Old", "New"]],
])("resolves a conflict with %s", async (resolution, expected) => {
  await addTriggers(services, [buildTrigger("::SIG", ["Old"])]);
  await importContent(services, CSV, resolution);
  expect(getEntryTexts("::sig")).toEqual(expected);
});

it("creates one category for names that differ in case", async () => {
  await importContent(services, "keyword,text,category\na,x,Mail\nb,x,MAIL");
  expect((await readStoredData()).categories).toMatchObject([{ name: "Mail" }]);
});

it.each([
  ["CSV", CSV],
  ["YAML", YAML],
])(
  "adds nothing when the same %s is imported again",
  async (_format, content) => {
    await addTriggers(services, [buildTrigger("::sig", ["Old"])]);
    await services.variables.saveVariable({
      id: "1",
      name: "team",
      value: "HR",
    });
    await importContent(services, content, "append");

    expect(previewContent(content, services)).toMatchObject({
      added: [],
      conflicts: [],
      variables: [],
    });
  },
);

it("finds no conflict with a trigger that was imported with its nesting inlined", async () => {
  const csv = '"a","Hi %snippet:b%"\n"b","Ana"';
  await addTriggers(services, [buildTrigger("::b", ["Bob"])]);
  await importContent(services, csv, "append");

  expect(previewContent(csv, services).conflicts).toEqual([]);
});

it("renames a variable whose name has another value in the library", async () => {
  await services.variables.saveVariable({ id: "1", name: "Team", value: "HR" });
  await importContent(services, YAML);

  expect(getEntryTexts("::a")).toEqual(["{var:team_2}"]);
  expect(["team", "team_2"].map(services.variables.findVariableValue)).toEqual([
    "HR",
    "Ops",
  ]);
});

it("resolves a nested snippet to a trigger of the library", async () => {
  await addTriggers(services, [buildTrigger("::sig")]);
  await importContent(services, '";a","%snippet:;sig%"');
  expect(getEntryTexts("::a")).toEqual(["{trigger:sig}"]);
});

it("stores nothing when it is aborted after the first batch", async () => {
  const before = await readStoredData();
  const matches = Array.from(
    { length: 1200 },
    (_, index) => `{ trigger: k${index}, replace: x }`,
  );
  const controller = new AbortController();

  const result = await importContent(
    services,
    YAML.replace("matches: [", `matches: [${matches}, `),
    "skip",
    {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    },
  );

  expect(result).toBeNull();
  expect(await readStoredData()).toEqual(before);
});

it("rejects a selection past the free limit", async () => {
  await expect(
    importContent(await createTestServices(), "a,x\nb,x\nc,x\nd,x"),
  ).rejects.toThrow(FreeLimitError);
});

describe("undoImport", () => {
  const updateTrigger = (keyword, update) =>
    services.library.commitChange(({ triggersByNormalizedKeyword }) => ({
      savedTriggers: [
        { ...triggersByNormalizedKeyword.get(keyword), ...update },
      ],
    }));

  it.each([
    ["CSV", CSV],
    ["YAML", YAML],
  ])("restores the data from before a %s import", async (_format, content) => {
    await addTriggers(services, [buildTrigger("::sig", ["Old"])]);
    const before = await readStoredData();
    const { undoImport } = await importContent(services, content, "replace");

    await undoImport();

    expect(await readStoredData()).toEqual(before);
  });

  it("keeps a trigger that was edited after the import", async () => {
    const { undoImport } = await importContent(services, CSV);
    await updateTrigger("::brb", { updatedAt: 1 });

    await undoImport();

    expect(getEntryTexts("::brb")).toEqual(["Be right back"]);
  });

  it.each([
    ["marked as a favorite", { favorite: true }],
    ["moved out of its category", { categoryId: null }],
  ])("keeps a trigger that was %s", async (_title, update) => {
    const { undoImport } = await importContent(services, CSV);
    await updateTrigger("::brb", update);

    await undoImport();

    expect(getEntryTexts("::brb")).toEqual(["Be right back"]);
  });

  it("removes a trigger that was only used", async () => {
    const { undoImport } = await importContent(services, CSV);
    await updateTrigger("::brb", { useCount: 1, lastUsedAt: 1 });

    await undoImport();

    expect(getEntryTexts("::brb")).toBeUndefined();
  });

  it("keeps a variable that was edited", async () => {
    const { undoImport } = await importContent(services, YAML);
    const [variable] = services.variables.store.getState().variables;
    await services.variables.saveVariable({ ...variable, value: "Sales" });

    await undoImport();

    expect(services.variables.findVariableValue("team")).toBe("Sales");
  });

  it("keeps a variable that an edited trigger uses", async () => {
    const { undoImport } = await importContent(services, YAML);
    await updateTrigger("::a", { updatedAt: 1 });

    await undoImport();

    expect(services.variables.findVariableValue("team")).toBe("Ops");
  });

  it("keeps the triggers that an edited trigger nests", async () => {
    const csv = '"a","%snippet:b%"\n"b","%snippet:c%"\n"c","x"';
    const { undoImport } = await importContent(services, csv);
    await updateTrigger("::a", { updatedAt: 1 });

    await undoImport();

    expect(getEntryTexts("::c")).toEqual(["x"]);
  });

  it("keeps a category that was renamed", async () => {
    const { undoImport } = await importContent(services, CSV);
    await services.library.commitChange(({ categories }) => ({
      savedCategories: [{ ...categories[0], name: "Email" }],
    }));

    await undoImport();

    expect((await readStoredData()).categories).toMatchObject([
      { name: "Email" },
    ]);
  });
});

describe("pickFile", () => {
  const file = { uri: "file:///cache/a.csv", name: "a.csv", mimeType: null };
  beforeEach(() =>
    services.platform.device.store.setState({ pickedFile: file }),
  );

  it("deletes the picker's cached copy", async () => {
    await services.platform.fileSystem.writeBytes(file.uri, new Uint8Array(1));
    await services.importer.pickFile();
    expect(await services.platform.fileSystem.getFileSize(file.uri)).toBeNull();
  });

  it("refuses a file over 10 MB", async () => {
    await services.platform.fileSystem.writeBytes(
      file.uri,
      new Uint8Array(11e6),
    );
    await services.importer.pickFile();
    expect(services.importer.store.getState().file.error.code).toBe(
      "fileTooLarge",
    );
  });

  it("reports a file that cannot be read", async () => {
    await services.importer.pickFile();
    expect(services.importer.store.getState().file.error.code).toBe(
      "unreadable",
    );
  });
});
