import { createFakeKeyValueStorage } from "../../../dev/fakes/fakeKeyValueStorage";
import { createSettingsService } from "./settings";

it("loads the settings that an earlier instance stored", async () => {
  const storage = createFakeKeyValueStorage();
  await createSettingsService(storage).update({ layout: "vertical" });
  const settings = createSettingsService(storage);
  await settings.load();
  expect(settings.store.getState().layout).toBe("vertical");
});

it("replaces only the invalid field with its default", async () => {
  const storage = createFakeKeyValueStorage();
  await storage.setItem(
    "settings",
    JSON.stringify({ layout: "diagonal", theme: "dark" }),
  );
  const settings = createSettingsService(storage);
  await settings.load();
  expect(settings.store.getState()).toMatchObject({
    layout: "horizontal",
    theme: "dark",
  });
});

it("keeps the state when the write fails", async () => {
  const storage = createFakeKeyValueStorage();
  jest.spyOn(storage, "setItem").mockRejectedValue(new Error("disk full"));
  const settings = createSettingsService(storage);
  await expect(settings.update({ theme: "dark" })).rejects.toThrow();
  expect(settings.store.getState().theme).toBe("system");
});
