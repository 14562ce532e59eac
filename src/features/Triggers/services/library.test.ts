import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import { createTestServices } from "../../../../dev/testing/createTestServices";
import { planCategoryDeletion } from "../domain/categories";

const CATEGORY = { id: "work", name: "Work", sortIndex: 0 };

async function readStateAfterRestart({ platform }) {
  return (await createTestServices({ platform })).library.store.getState();
}

it("reads every stored field back after a restart", async () => {
  const services = await createTestServices();
  const entries = [
    { kind: "text", label: "Text", text: "Año 👍", remainingUses: 2 },
    { kind: "link", url: "https://example.com" },
    {
      kind: "pdf",
      filePath: "entries/1/a.pdf",
      fileName: "a.pdf",
      mimeType: "application/pdf",
      sizeBytes: 9,
    },
  ];
  const trigger = buildTrigger(";Sig", entries, {
    categoryId: CATEGORY.id,
    favorite: true,
    sortIndex: 3,
    useCount: 4,
    lastUsedAt: 5,
    remainingUses: 6,
    createdAt: 7,
    updatedAt: 8,
  });
  await services.library.commitChange(() => ({
    prefix: ";",
    savedCategories: [CATEGORY],
    savedTriggers: [trigger],
  }));
  expect(await readStateAfterRestart(services)).toEqual(
    services.library.store.getState(),
  );
});

describe("a change that fails while it is written", () => {
  async function commitFailingChange() {
    const services = await createTestServices();
    const trigger = buildTrigger("::sig");
    await addTriggers(services, [trigger]);
    const previousState = services.library.store.getState();
    const commit = services.library.commitChange(
      () => ({ savedTriggers: [{ ...trigger, favorite: true }] }),
      {
        onProgress: () => Promise.reject(new Error("injected failure")),
      },
    );
    await expect(commit).rejects.toThrow("injected failure");
    return { services, previousState };
  }

  it("leaves the state unchanged", async () => {
    const { services, previousState } = await commitFailingChange();
    expect(services.library.store.getState()).toBe(previousState);
  });

  it("leaves the database unchanged", async () => {
    const { services, previousState } = await commitFailingChange();
    expect(await readStateAfterRestart(services)).toEqual(previousState);
  });
});

it("leaves the triggers of a deleted category uncategorized", async () => {
  const services = await createTestServices();
  const trigger = buildTrigger("::sig", ["a"], { categoryId: CATEGORY.id });
  await services.library.commitChange(() => ({
    savedCategories: [CATEGORY],
    savedTriggers: [trigger],
  }));
  await services.library.commitChange((state) =>
    planCategoryDeletion(state, CATEGORY.id),
  );
  expect(
    services.library.store.getState().triggers.get(trigger.id).categoryId,
  ).toBeNull();
});
