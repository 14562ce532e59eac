import * as fc from "fast-check";
import Papa from "papaparse";

import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import { createTestServices } from "../../../../dev/testing/createTestServices";
import {
  importContent,
  summarizeImport,
} from "../../../../dev/testing/importFixtures";
import { exportLibrary } from "./exportLibrary";

async function exportCsv(services) {
  await exportLibrary(services, "directory");
  const { device, fileSystem } = services.platform;
  return new TextDecoder().decode(
    await fileSystem.readBytes(device.store.getState().exportedFile.uri),
  );
}

async function exportTriggers(triggers) {
  const services = await createTestServices();
  await addTriggers(services, triggers);
  return exportCsv(services);
}

function describeLibrary({ library, variables }) {
  const { triggers, categories } = library.store.getState();
  return {
    triggers: Array.from(
      triggers.values(),
      ({ keyword, categoryId, entries }) => ({
        keyword,
        category: categories.find(({ id }) => id === categoryId)?.name,
        entries: entries.map(({ id, ...entry }) => entry),
      }),
    ),
    categories: categories.map(({ name }) => name),
    variables: variables.store
      .getState()
      .variables.map(({ name, value }) => [name, value]),
  };
}

it.each(["=1+1", "+34", "-1", "@SUM(A1)", "\t=1", " =1", "=1\n2"])(
  "keeps %j from running as a formula",
  async (text) => {
    const csv = await exportTriggers([buildTrigger("::a", [text])]);
    expect(Papa.parse(csv).data[1][1]).toBe(`'${text}`);
  },
);

it("leaves out file entries", async () => {
  const file = {
    kind: "pdf",
    filePath: "entries/1/a.pdf",
    fileName: "a.pdf",
    mimeType: "application/pdf",
    sizeBytes: 1,
  };
  const csv = await exportTriggers([
    buildTrigger("::a", [file, "x"]),
    buildTrigger("::b", [file]),
  ]);
  expect(summarizeImport(csv)).toEqual({ "::a": ["x"] });
});

it("keeps tokens live after a spreadsheet has saved the file again", async () => {
  const csv = await exportTriggers([buildTrigger("::a", ["{date}\n=1"])]);
  const savedAgain = Papa.unparse(Papa.parse(csv).data, { delimiter: ";" });
  expect(summarizeImport(savedAgain)).toEqual({ "::a": ["{date}\n=1"] });
});

it("imports back an entry that holds a table with another delimiter", async () => {
  const text = `${"p\tq\n".repeat(20)}"`;
  const csv = await exportTriggers([
    buildTrigger("::a", [{ kind: "text", text, label: ';keyword;text\n"' }]),
    buildTrigger("::b", [{ kind: "text", text: '"', label: '"' }]),
  ]);
  expect(summarizeImport(csv)).toEqual({ "::a": [text], "::b": ['"'] });
});

it("moves keywords and references to the prefix of the importing library", async () => {
  const csv = await exportTriggers([
    buildTrigger("::-a", ["{trigger:::-b}"]),
    buildTrigger("::-b", ["x"]),
  ]);
  const target = await createTestServices();
  await target.library.commitChange(() => ({ prefix: ";" }));

  await importContent(target, csv);

  expect(describeLibrary(target).triggers[0]).toMatchObject({
    keyword: ";-a",
    entries: [{ text: "{trigger:;-b}" }],
  });
});

it("imports back the same keywords, labels, categories, entries and variables", async () => {
  const joinParts = (parts) =>
    fc
      .array(fc.constantFrom(...parts), { minLength: 1, maxLength: 5 })
      .map((items) => items.join(""));
  const symbols = [..."'\"=-+@,;:\\añ😀"];
  const stem = joinParts(symbols);
  const text = joinParts([
    ...symbols,
    ..." \t\r\n",
    "{date}",
    "%|",
    "\nmatches:",
  ]);
  const entry = fc.oneof(
    fc.record({ kind: fc.constant("text"), label: text, text }),
    fc.record({ kind: fc.constant("link"), url: fc.webUrl() }),
  );
  const triggerInputs = fc.uniqueArray(
    fc.tuple(stem, fc.array(entry, { minLength: 1, maxLength: 3 })),
    {
      selector: ([keywordStem]) => keywordStem,
      minLength: 1,
    },
  );

  await fc.assert(
    fc.asyncProperty(triggerInputs, stem, text, async (inputs, name, value) => {
      const source = await createTestServices();
      await source.variables.saveVariable({ id: "1", name: "team", value });
      await source.library.commitChange(() => ({
        savedCategories: [
          { id: "1", name: "Unused", sortIndex: 0 },
          { id: "2", name, sortIndex: 1 },
        ],
      }));
      await addTriggers(
        source,
        inputs.map(([keywordStem, entries], index) =>
          buildTrigger(`::${keywordStem}`, entries, {
            categoryId: index % 2 ? null : "2",
          }),
        ),
      );
      const target = await createTestServices({ premium: true });

      await importContent(target, await exportCsv(source));

      expect(describeLibrary(target)).toEqual(describeLibrary(source));
    }),
    { seed: 1, numRuns: 60 },
  );
}, 60_000);
