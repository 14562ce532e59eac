import { DARK_PALETTE } from "@/common/theme/palette";

import { buildTrigger } from "../../../../dev/testing/buildTrigger";
import { startTypingTest } from "../../../../dev/testing/startTypingTest";

const ROOMS = buildTrigger("::room", [
  { kind: "text", label: "North", text: "Floor 1" },
  "Floor 2\nBy the lift",
]);
const ORDER = buildTrigger("::order", [
  "[input:Number] by [input:Carrier=Post|Courier]",
]);

const setPermissions = (test, status) =>
  test.services.platform.systemAccess.statusStore.setState(status);
const listLines = (items) =>
  items.map(({ title, subtitle }) => [title, subtitle]);
const listValues = (test) =>
  test.getScreen().overlays.prompts.fields.map(({ value }) => value);

async function typeKeyword(text, options = {}) {
  const test = await startTypingTest([ROOMS, ORDER], options);
  await test.typeText(text);
  return test;
}

describe("the suggestion panel", () => {
  it("highlights a match that waits for a longer keyword", async () => {
    const test = await startTypingTest([buildTrigger("::r"), ROOMS]);

    await test.typeText("::r");

    expect(test.getSuggestions()).toMatchObject([
      { title: "::r", highlighted: true },
      { title: "::room", highlighted: false },
    ]);
  });

  it.each([
    ["the caret moves", (test) => test.moveCaret(0)],
    ["the field is left", (test) => test.switchField("::ro")],
    ["nothing matches", (test) => test.typeText("z")],
    [
      "expansion is paused",
      (test) => test.services.settings.update({ expansionPaused: true }),
    ],
    [
      "the overlay permission is revoked",
      (test) => setPermissions(test, { overlayPermitted: false }),
    ],
  ])("hides when %s", async (_name, action) => {
    const test = await typeKeyword("::ro");

    await action(test);

    expect(test.getScreen().overlays).toEqual({});
  });

  it("follows a change of the layout and the theme while it is visible", async () => {
    const test = await typeKeyword("::ro");

    await test.services.settings.update({ layout: "vertical", theme: "dark" });

    expect(test.getScreen().overlays.list).toMatchObject({
      orientation: "vertical",
      colors: { background: DARK_PALETTE.background },
    });
  });

  it("discards a tap on an earlier panel", async () => {
    const test = await typeKeyword("::r");
    const { requestId } = test.getScreen().overlays.list;
    await test.typeText("o");

    test.textExpander.emitEvent("onOverlayAction", {
      requestId,
      type: "select",
      itemId: ROOMS.id,
    });

    expect(test.getEntries()).toEqual([]);
  });
});

describe("the entry picker", () => {
  it("titles an entry with no label by its first line", async () => {
    const test = await typeKeyword("::room");

    expect(listLines(test.getEntries())).toEqual([
      ["North", "Floor 1"],
      ["Floor 2", "Floor 2 By the lift"],
    ]);
  });

  it("follows a change of the language while it is visible", async () => {
    const test = await typeKeyword("::room");

    await test.services.settings.update({ language: "es" });

    expect(test.getScreen().overlays.list.subtitle).toBe("Elige una entrada");
  });

  it("closes when its trigger is deleted", async () => {
    const test = await typeKeyword("::room");

    await test.services.library.commitChange(() => ({
      deletedTriggerIds: [ROOMS.id],
    }));

    expect(test.getScreen().overlays).toEqual({});
  });
});

describe("without the overlay permission", () => {
  async function typeWithoutOverlays(text, status = {}) {
    const test = await typeKeyword("");
    setPermissions(test, { overlayPermitted: false, ...status });
    await test.typeText(text);
    return test;
  }

  it("lists the entries in a notification", async () => {
    const test = await typeWithoutOverlays("::room");

    expect(test.getScreen().overlays).toEqual({});
    expect(test.getScreen().notifications.picker.body).toBe("North · Floor 2");
  });

  it("expands the entry of a notification action", async () => {
    const test = await typeWithoutOverlays("::room");

    await test.tapNotification("picker", ROOMS.entries[0].id);

    expect(test.getField()).toBe("Floor 1‸");
  });

  it("opens the full list on a tap on the notification", async () => {
    const test = await typeWithoutOverlays("::room");

    await test.tapNotification("picker");

    expect(test.getEntries()).toHaveLength(2);
  });

  it("cancels the notification when the user types on", async () => {
    const test = await typeWithoutOverlays("::room!");

    expect(test.getScreen().notifications).toEqual({});
  });

  it("opens the picker as an overlay when notifications are off too", async () => {
    const test = await typeWithoutOverlays("::room", {
      notificationsEnabled: false,
    });

    expect(test.getEntries()).toHaveLength(2);
  });

  it("still opens the prompt form", async () => {
    const test = await typeWithoutOverlays("::order");

    expect(listValues(test)).toEqual(["", "Post"]);
  });
});

describe("with a lock set", () => {
  async function typeWithLock(text) {
    const test = await startTypingTest([
      ROOMS,
      buildTrigger("::rate", ["90 an hour"]),
    ]);
    test.services.lock.store.setState({ lockMode: "pin" });
    await test.typeText(text);
    return test;
  }

  it("shows no content in the panel", async () => {
    const test = await typeWithLock("::r");

    expect(listLines(test.getSuggestions())).toEqual([
      ["::rate", ""],
      ["::room", "North · Entry 2"],
    ]);
  });

  it("shows no content in the picker", async () => {
    const test = await typeWithLock("::room");

    expect(listLines(test.getEntries())).toEqual([
      ["North", ""],
      ["Entry 2", ""],
    ]);
  });

  it("shows no content in the picker notification", async () => {
    const test = await typeWithLock("::room");

    setPermissions(test, { overlayPermitted: false });

    expect(test.getScreen().notifications.picker).toMatchObject({
      body: "North · Entry 2",
      actions: [{ label: "North" }, { label: "Entry 2" }],
    });
  });

  it("still offers the choices of a prompt", async () => {
    const test = await typeKeyword("::orde");
    test.services.lock.store.setState({ lockMode: "pin" });

    await test.typeText("r");

    expect(test.getScreen().overlays.prompts.fields[1].choices).toEqual([
      "Post",
      "Courier",
    ]);
  });

  it("shows no content in the notification of a failed edit", async () => {
    const test = await typeWithLock("::rat");
    test.textExpander.store.setState({ ignoresEdits: true });

    await test.typeText("e");
    await test.advanceTime(2000);

    expect(test.getScreen().notifications.message).toMatchObject({
      title: "::rate couldn't be expanded here",
      body: expect.not.stringContaining("90"),
    });
  });

  it("still expands", async () => {
    const test = await typeWithLock("::rate");

    expect(test.getField()).toBe("90 an hour‸");
  });
});

describe("the prompt form", () => {
  it.each([
    [100_000, ["A-17", "Courier"]],
    [120_000, ["", "Post"]],
  ])("%i ms after a dismissal opens with %j", async (delayMs, expected) => {
    const test = await typeKeyword("::order");
    await test.dismissOverlay({ Number: "A-17", Carrier: "Courier" });

    await test.advanceTime(delayMs);
    await test.typeText(" ::order");

    expect(listValues(test)).toEqual(expected);
  });

  it("forgets answers once they are confirmed", async () => {
    const test = await typeKeyword("::order");
    await test.dismissOverlay({ Number: "A-17" });
    await test.typeText(" ::order");

    await test.submitPrompts();
    await test.typeText(" ::order");

    expect(listValues(test)).toEqual(["", "Post"]);
  });

  it("keeps a character typed before the form took the focus", async () => {
    const test = await typeKeyword("::order.");

    await test.submitPrompts({ Number: "7" });

    expect(test.getField()).toBe("7 by Post.‸");
  });

  it("is replaced by a notification when premium has lapsed", async () => {
    const test = await typeKeyword("::order", { premium: false });

    expect(test.getField()).toBe(" by ‸");
    expect(test.getScreen().notifications.message.title).toBe(
      "The blanks in ::order were left empty",
    );
  });
});

describe("a result past the limits", () => {
  it.each([
    ["nested text", "{trigger:part}{trigger:part}"],
    ["tokens", "{cursor}".repeat(10_001)],
    ["variable values", "{var:part}{var:part}"],
  ])("leaves the keyword and says why, for %s", async (_name, template) => {
    const text = "x".repeat(150_000);
    const test = await startTypingTest([
      buildTrigger("::part", [text]),
      buildTrigger("::all", [template]),
    ]);
    await test.services.variables.saveVariable({
      id: "1",
      name: "part",
      value: text,
    });

    await test.typeText("::all");

    expect(test.getField()).toBe("::all‸");
    expect(test.getScreen().notifications.message.title).toBe(
      "::all is too long to expand",
    );
  });
});
