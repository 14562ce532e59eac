import { act, screen } from "@testing-library/react-native";

import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import { setPremium } from "../../../../dev/testing/createTestServices";
import {
  fillField,
  pressButtonTwice,
  pressControl,
  renderTriggerEditor,
  submitTrigger,
} from "../../../../dev/testing/editorActions";
import { pressButton } from "../../../../dev/testing/pressButton";

describe("a new trigger", () => {
  it("starts with the prefix as its keyword", async () => {
    await renderTriggerEditor();
    expect(screen.getByLabelText("Keyword")).toHaveDisplayValue("::");
  });

  it("is saved with the text edited in place", async () => {
    const services = await renderTriggerEditor();
    await fillField("Keyword", "::sig ");
    await fillField("Text", "Best regards");
    expect(await submitTrigger(services, "::sig")).toMatchObject({
      entries: [{ kind: "text", text: "Best regards" }],
    });
  });

  it("is confirmed by a message", async () => {
    const services = await renderTriggerEditor();
    await fillField("Keyword", "::sig");
    await fillField("Text", "Best regards");
    await submitTrigger(services, "::sig");
    expect(screen.getByText("Trigger saved")).toBeOnTheScreen();
  });

  it("shows an error for each invalid field", async () => {
    await renderTriggerEditor();
    await fillField("Keyword", "sig");
    await pressButton("Save");
    expect(
      await screen.findByText("Start the keyword with ::"),
    ).toBeOnTheScreen();
    expect(screen.getByText("Enter the text to insert")).toBeOnTheScreen();
  });

  it("asks before it is discarded", async () => {
    await renderTriggerEditor();
    await fillField("Text", "Draft");
    await pressButton("Back");
    await pressButton("Keep editing");
    expect(screen.getByLabelText("Text")).toHaveDisplayValue("Draft");
  });

  it("keeps its draft when the write fails", async () => {
    const { library } = await renderTriggerEditor();
    jest
      .spyOn(library, "commitChange")
      .mockRejectedValue(new Error("SQLITE_FULL"));
    await fillField("Keyword", "::sig");
    await fillField("Text", "Draft");
    await pressButton("Save");
    expect(await screen.findByText(/That didn't work/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Text")).toHaveDisplayValue("Draft");
  });
});

describe("a stored trigger", () => {
  it("closes without a question when unchanged", async () => {
    await renderTriggerEditor([buildTrigger("::sig")]);
    await pressButton("Back");
    expect(
      await screen.findByRole("tab", { name: "Triggers" }),
    ).toBeOnTheScreen();
  });

  it("is saved as a temporary favorite", async () => {
    const services = await renderTriggerEditor([buildTrigger("::sig")], {
      premium: true,
    });
    await pressControl("switch", "Favorite");
    await pressControl("switch", /Temporary/);
    await fillField("Number of uses", "2");
    expect(await submitTrigger(services, "::sig")).toMatchObject({
      favorite: true,
      remainingUses: 2,
    });
  });

  it.each(["0", "1.5", ""])(
    "refuses %j as the number of uses",
    async (text) => {
      await renderTriggerEditor([
        buildTrigger("::sig", ["Hi"], { remainingUses: 2 }),
      ]);
      await fillField("Number of uses", text);
      await pressButton("Save");
      expect(screen.getByText(/whole number from 1 to 9999/)).toBeOnTheScreen();
    },
  );

  it("points out a keyword that is the start of another", async () => {
    await renderTriggerEditor([buildTrigger("::a"), buildTrigger("::addr")]);
    expect(screen.getByText(/::a is the start of ::addr/)).toBeOnTheScreen();
  });

  it("reorders its entries from the menu", async () => {
    const services = await renderTriggerEditor([
      buildTrigger("::addr", ["Home", "Office"]),
    ]);
    await pressButton("Move or delete Office");
    await pressButton("Move up");
    expect(await submitTrigger(services, "::addr")).toMatchObject({
      entries: [{ text: "Office" }, { text: "Home" }],
    });
  });

  it("is deleted after a confirmation", async () => {
    const { library } = await renderTriggerEditor([buildTrigger("::sig")]);
    await pressButton("Delete trigger");
    await pressButton("Delete");
    await screen.findByText("No triggers yet");
    expect(library.store.getState().triggers.size).toBe(0);
  });
});

describe("a double tap", () => {
  it("on Save stores one trigger", async () => {
    const { library } = await renderTriggerEditor();
    await fillField("Keyword", "::sig");
    await fillField("Text", "Best regards");
    await pressButtonTwice("Save");
    await screen.findByRole("tab", { name: "Triggers" });
    expect(library.store.getState().triggers.size).toBe(1);
  });

  it("on Done closes only the Entry editor", async () => {
    await renderTriggerEditor([buildTrigger("::addr", ["Home", "Office"])]);
    await pressButton("Home");
    await pressButtonTwice("Done");
    expect(
      screen.getByRole("heading", { name: "Edit trigger" }),
    ).toBeOnTheScreen();
  });

  it("on a card opens one editor", async () => {
    await renderTriggerEditor([buildTrigger("::sig")]);
    await pressButton("Back");
    await pressButtonTwice(/^::sig/);
    await pressButton("Back");
    expect(screen.getByRole("tab", { name: "Triggers" })).toBeOnTheScreen();
  });
});

describe("a use while the editor is open", () => {
  const trigger = buildTrigger("::wifi", ["Old"], { remainingUses: 2 });

  it("is not reset by Save", async () => {
    const services = await renderTriggerEditor([trigger], { premium: true });
    await fillField("Text", "New");
    await act(() => addTriggers(services, [{ ...trigger, remainingUses: 1 }]));
    expect(await submitTrigger(services, "::wifi")).toMatchObject({
      remainingUses: 1,
      entries: [{ text: "New" }],
    });
  });

  it("shows a notice when it deleted the trigger", async () => {
    const { library } = await renderTriggerEditor([trigger], { premium: true });
    await act(() =>
      library.commitChange(() => ({ deletedTriggerIds: [trigger.id] })),
    );
    expect(screen.getByText(/Saving brings it back/)).toBeOnTheScreen();
  });
});

describe("the free plan", () => {
  async function saveFourthTrigger() {
    const services = await renderTriggerEditor();
    await fillField("Keyword", "::d");
    await fillField("Text", "Draft");
    const triggers = ["::a", "::b", "::c"].map((keyword) =>
      buildTrigger(keyword),
    );
    await act(() => addTriggers(services, triggers));
    await pressButton("Save");
    await screen.findByText("You have used your 3 free triggers.");
    return services;
  }

  it("stops a fourth trigger and keeps the draft", async () => {
    const { library } = await saveFourthTrigger();
    await pressButton("Close");
    expect(screen.getByLabelText("Text")).toHaveDisplayValue("Draft");
    expect(library.store.getState().triggers.size).toBe(3);
  });

  it("saves the stopped draft after a purchase", async () => {
    const services = await saveFourthTrigger();
    await pressButton(/^Buy/);
    expect(await submitTrigger(services, "::d")).toMatchObject({
      entries: [{ text: "Draft" }],
    });
  });

  it("stops a sixth entry and keeps the draft", async () => {
    await renderTriggerEditor([buildTrigger("::five", [..."abcde"])]);
    await fillField("Keyword", "::renamed");
    await pressButton("Add entry");
    await screen.findByText("A free trigger holds up to 5 entries.");
    await pressButton("Close");
    expect(screen.getByLabelText("Keyword")).toHaveDisplayValue("::renamed");
  });

  it.each([
    ["switch", /Temporary/, /Temporary triggers and entries are part of/],
    ["button", "Fill-in", /Fill-in templates are part of/],
  ] as const)(
    "opens the Paywall from the %s %s",
    async (role, name, reason) => {
      await renderTriggerEditor();
      await pressControl(role, name);
      expect(await screen.findByText(reason)).toBeOnTheScreen();
    },
  );

  it("saves an edit to a trigger that is over the entry limit", async () => {
    const services = await renderTriggerEditor([
      buildTrigger("::six", [..."abcdef"]),
    ]);
    await fillField("Keyword", "::renamed");
    expect((await submitTrigger(services, "::renamed")).entries).toHaveLength(
      6,
    );
  });

  it.each([
    "Fill-ins stay empty without Premium",
    "Uses aren't counted without Premium",
  ])("shows %j once premium lapses", async (notice) => {
    const trigger = buildTrigger("::hi", ["[input:Name]"], {
      remainingUses: 2,
    });
    const services = await renderTriggerEditor([trigger], { premium: true });
    expect(screen.queryByText(notice)).toBeNull();
    await act(() => setPremium(services, false));
    expect(screen.getByText(notice)).toBeOnTheScreen();
  });
});
