import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import { createTestServices } from "../../../../dev/testing/createTestServices";
import { saveTrigger } from "./saveTrigger";

const buildTriggers = (keywords) =>
  keywords.map((keyword) => buildTrigger(keyword));
const getStoredTrigger = ({ library }, { id }) =>
  library.store.getState().triggers.get(id);

it("rejects a keyword that differs from another only in case", async () => {
  const services = await createTestServices();
  await addTriggers(services, [buildTrigger("::sig")]);
  expect(await saveTrigger(services, buildTrigger("::SIG"))).toEqual({
    status: "invalid",
    errors: { keyword: "taken" },
  });
});

it("rejects a trigger with no entry", async () => {
  const services = await createTestServices();
  expect(await saveTrigger(services, buildTrigger("::sig", []))).toEqual({
    status: "invalid",
    errors: { entries: "noEntries" },
  });
});

it("keeps the use count of an edited trigger", async () => {
  const services = await createTestServices();
  const trigger = buildTrigger("::sig", ["a"], { useCount: 7 });
  await addTriggers(services, [trigger]);
  await saveTrigger(services, { ...trigger, useCount: 0, favorite: true });
  expect(getStoredTrigger(services, trigger).useCount).toBe(7);
});

describe("renaming", () => {
  async function renameReferencedTrigger(keyword) {
    const services = await createTestServices();
    const signature = buildTrigger("::sig");
    const reply = buildTrigger("::reply", [
      "{trigger:SIG} {trigger:::sig} \\{trigger:sig}",
    ]);
    await addTriggers(services, [signature, reply]);
    const result = await saveTrigger(services, { ...signature, keyword });
    return {
      result,
      replyText: getStoredTrigger(services, reply).entries[0].text,
    };
  }

  it("updates the references to the trigger", async () => {
    const { replyText } = await renameReferencedTrigger("::bye");
    expect(replyText).toBe("{trigger:bye} {trigger:bye} \\{trigger:sig}");
  });

  it("rejects a keyword that the references cannot hold", async () => {
    const { result } = await renameReferencedTrigger("::a}");
    expect(result.errors).toEqual({ keyword: "notReferenceable" });
  });
});

describe("free plan", () => {
  it("refuses a fourth trigger", async () => {
    const services = await createTestServices();
    await addTriggers(services, buildTriggers(["::a", "::b", "::c"]));
    expect(await saveTrigger(services, buildTrigger("::d"))).toEqual({
      status: "limitReached",
      limit: "triggerLimit",
    });
  });

  it("refuses a sixth entry", async () => {
    const services = await createTestServices();
    expect(
      await saveTrigger(services, buildTrigger("::a", [..."123456"])),
    ).toEqual({ status: "limitReached", limit: "entryLimit" });
  });

  it("holds the trigger limit under concurrent saves", async () => {
    const services = await createTestServices();
    await Promise.all(
      buildTriggers(["::a", "::b", "::c", "::d"]).map((trigger) =>
        saveTrigger(services, trigger),
      ),
    );
    expect(services.library.store.getState().triggers.size).toBe(3);
  });

  it("allows editing data that is over the limits", async () => {
    const services = await createTestServices();
    const trigger = buildTrigger("::d", [..."123456"]);
    await addTriggers(services, [
      ...buildTriggers(["::a", "::b", "::c"]),
      trigger,
    ]);
    expect(await saveTrigger(services, { ...trigger, favorite: true })).toEqual(
      { status: "saved" },
    );
  });
});
