import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import {
  createTestServices,
  type TestServices,
} from "../../../../dev/testing/createTestServices";
import { createTypingSession } from "../../../../dev/testing/typingSession";
import { changePrefix } from "./changePrefix";

async function createServicesWith(keywords: string[]) {
  const services = await createTestServices();
  await addTriggers(
    services,
    keywords.map((keyword) => buildTrigger(keyword)),
  );
  return services;
}

async function readStoredLibrary({ platform }: TestServices) {
  const { library } = await createTestServices({ platform });
  const { prefix, triggers } = library.store.getState();
  const keywords = [...triggers.values()].map(({ keyword }) => keyword).sort();
  return { prefix, keywords };
}

it("stores the prefix and the keywords", async () => {
  const services = await createServicesWith(["::a", "::b"]);
  await changePrefix(services, ";");
  expect(await readStoredLibrary(services)).toEqual({
    prefix: ";",
    keywords: [";a", ";b"],
  });
});

it("lets a keyword take the previous keyword of another trigger", async () => {
  const services = await createServicesWith(["::a", ":::a"]);
  await changePrefix(services, ":");
  expect((await readStoredLibrary(services)).keywords).toEqual(["::a", ":a"]);
});

it("works on a free plan that is over the trigger limit", async () => {
  const services = await createServicesWith(["::a", "::b", "::c", "::d"]);
  expect(await changePrefix(services, ";")).toBe(true);
});

it("stores nothing when a keyword conflicts", async () => {
  const keywords = ["::a", `::${"b".repeat(30)}`];
  const services = await createServicesWith(keywords);
  expect(await changePrefix(services, ";;;")).toBe(false);
  expect(await readStoredLibrary(services)).toEqual({ prefix: "::", keywords });
});

it("stores nothing when the transaction fails after the writes", async () => {
  const services = await createServicesWith(["::a"]);
  const failTransaction = () => {
    throw new Error("SQLITE_FULL");
  };
  await expect(changePrefix(services, ";", failTransaction)).rejects.toThrow();
  expect(await readStoredLibrary(services)).toEqual({
    prefix: "::",
    keywords: ["::a"],
  });
});

it("makes the running engine match only the new prefix", async () => {
  const services = await createServicesWith(["::sig"]);
  await changePrefix(services, ";");
  const session = createTypingSession(services.platform);
  await session.typeText("::sig ;sig");
  expect(session.getField()).toBe("::sig Best regards‸");
});

it("prevents an undo from restoring a keyword with the previous prefix", async () => {
  const services = await createTestServices({ premium: true });
  await addTriggers(services, [
    buildTrigger("::once", ["Hello"], { remainingUses: 1 }),
  ]);
  const session = createTypingSession(services.platform);
  await session.typeText("::once");
  await changePrefix(services, ";");
  await session.pressBackspace();
  expect((await readStoredLibrary(services)).keywords).toEqual([]);
});
