import * as fc from "fast-check";

import { quickNotesTable, variablesTable } from "@/common/database/schema";
import { createId } from "@/common/utils/createId";
import { normalizeKeyword } from "@/common/utils/text";

import {
  acceptPrompt,
  createCloudBackup,
  createEmptyDevice,
  createFilledDevice,
  enterCodeFrom,
  exportArchive,
  readUserData,
  restoreArchive,
  storeFile,
} from "../../../../dev/testing/backupSupport";
import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";

const PARAMETERS = { seed: 20270304, numRuns: 40 };

const text = fc.string({ unit: "binary", maxLength: 40 });
const name = fc.stringMatching(/^[a-zA-Z0-9ñİς日本]{1,12}$/);
const timestamp = fc.integer({ min: 0, max: 4e12 });
const remainingUses = fc.option(fc.integer({ min: 1, max: 9999 }));
const createRecord = (fields) => fc.record(fields, { noNullPrototype: true });

const entry = fc.oneof(
  ...[
    { kind: fc.constant("text"), text },
    { kind: fc.constant("link"), url: fc.webUrl() },
    {
      kind: fc.constantFrom("image", "pdf", "file"),
      fileName: fc.oneof(text, fc.constant("../../longhand.db")),
      bytes: fc.uint8Array({ maxLength: 2000 }),
    },
  ].map((fields) => createRecord({ ...fields, label: text, remainingUses })),
);

const userData = createRecord({
  prefix: fc.constantFrom("::", ";", "¿¿¿"),
  categoryNames: fc.uniqueArray(name, { maxLength: 3 }),
  triggers: fc.uniqueArray(
    createRecord({
      stem: name,
      categoryIndex: fc.nat(4),
      entries: fc.array(entry, { minLength: 1, maxLength: 7 }),
      favorite: fc.boolean(),
      useCount: fc.nat(),
      lastUsedAt: fc.option(timestamp),
      remainingUses,
      createdAt: timestamp,
      updatedAt: timestamp,
    }),
    { maxLength: 6, selector: ({ stem }) => normalizeKeyword(stem) },
  ),
  variables: fc.uniqueArray(createRecord({ name, value: text }), {
    selector: (variable) => variable.name,
  }),
  notes: fc.array(createRecord({ text, createdAt: timestamp })),
  settings: createRecord({
    layout: fc.constantFrom("horizontal", "vertical"),
    theme: fc.constantFrom("system", "light", "dark"),
    language: fc.constantFrom("system", "en", "es"),
    triggerSort: fc.constantFrom("name", "mostUsed", "recent", "manual"),
    undoEnabled: fc.boolean(),
    excludedPackages: fc.array(name),
  }),
});

async function createDeviceWith(data) {
  const device = await createEmptyDevice();
  const categories = data.categoryNames.map((name, sortIndex) => ({
    id: createId(),
    name,
    sortIndex,
  }));
  await device.library.commitChange(async (_state, transaction) => {
    for (const row of data.variables)
      await transaction
        .insert(variablesTable)
        .values({ id: createId(), ...row });
    for (const row of data.notes)
      await transaction
        .insert(quickNotesTable)
        .values({ id: createId(), ...row });
    return { prefix: data.prefix, savedCategories: categories };
  });

  const storeEntry = async ({ bytes, ...fields }) =>
    bytes
      ? { ...(await storeFile(device, fields.fileName, bytes)), ...fields }
      : fields;
  for (const { stem, entries, categoryIndex, ...fields } of data.triggers) {
    await addTriggers(device, [
      buildTrigger(
        data.prefix + stem,
        await Promise.all(entries.map(storeEntry)),
        {
          ...fields,
          categoryId: categories[categoryIndex]?.id ?? null,
        },
      ),
    ]);
  }
  await device.settings.update(data.settings);
  return device;
}

it("reproduces any data on another device through the cloud", async () => {
  const property = fc.asyncProperty(userData, async (data) => {
    const oldDevice = await createDeviceWith(data);
    const cloudBackup = await createCloudBackup(oldDevice);
    const newDevice = await createFilledDevice(
      "other",
      oldDevice.network.server,
    );

    await enterCodeFrom(oldDevice, newDevice);
    await newDevice.backup.restoreBackup(cloudBackup, acceptPrompt);

    expect(await readUserData(newDevice)).toEqual(
      await readUserData(oldDevice),
    );
  });
  await fc.assert(property, PARAMETERS);
});

it("reproduces any data on another device through a file", async () => {
  const property = fc.asyncProperty(userData, async (data) => {
    const oldDevice = await createDeviceWith(data);
    const newDevice = await createFilledDevice("other");

    await restoreArchive(newDevice, await exportArchive(oldDevice));

    expect(await readUserData(newDevice)).toEqual(
      await readUserData(oldDevice),
    );
  });
  await fc.assert(property, PARAMETERS);
});
