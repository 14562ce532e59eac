import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
  within,
} from "@testing-library/react-native";

import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import {
  createTestServices,
  setPremium,
} from "../../../../dev/testing/createTestServices";
import {
  fillField,
  pressControl,
  submitTrigger,
} from "../../../../dev/testing/editorActions";
import { pressButton } from "../../../../dev/testing/pressButton";
import { renderApp } from "../../../../dev/testing/renderApp";
import { planCategoryDeletion } from "../domain/categories";
import { findTriggerByKeyword } from "../domain/libraryState";

const WORK = { id: "work", name: "Work", sortIndex: 0 };

async function renderList({ premium = true, triggerSort = "name" } = {}) {
  const services = await createTestServices({ premium });
  await services.settings.update({ triggerSort });
  await services.library.commitChange(() => ({ savedCategories: [WORK] }));
  await addTriggers(services, [
    buildTrigger("::sig", ["Best regards"], { categoryId: WORK.id }),
    buildTrigger("::wifi", ["maple"], { remainingUses: 2, useCount: 5 }),
    buildTrigger("::addr", ["Dirección", "Office"], { favorite: true }),
  ]);
  await renderApp(services);
  return services;
}

function getListedKeywords() {
  return screen.queryAllByText(/^::\S+$/).map(({ children }) => children[0]);
}

function getCard(keyword) {
  return screen.getByRole("button", { name: new RegExp(`^${keyword}`) });
}

function getStoredTrigger({ library }, keyword) {
  return findTriggerByKeyword(library.store.getState(), keyword);
}

function searchFor(query) {
  return fireEvent.changeText(screen.getByLabelText("Search triggers"), query);
}

function selectTrigger(keyword) {
  return fireEvent(getCard(keyword), "longPress");
}

describe("an empty library", () => {
  it.each(["Create", "Import from another app", "Restore a backup"])(
    "offers %s",
    async (name) => {
      await renderApp(await createTestServices());
      expect(screen.getByRole("button", { name })).toBeOnTheScreen();
    },
  );
});

describe("a card", () => {
  it("shows the content, category and entry count", async () => {
    await renderList();
    expect(getCard("::sig")).toHaveTextContent("::sigBest regardsWork1 entry");
  });

  it.each([
    ["leaves out the cursor token", ["Dear{cursor},"], "Dear,"],
    [
      "labels the tokens of each entry",
      ["Hi [input:Name]", "Bye"],
      "Hi Name · Bye",
    ],
    [
      "shows a link as it is",
      [{ kind: "link", url: "https://a.co/{date}" }],
      "a.co/{date}",
    ],
  ])("%s", async (_title, entries, expectedSummary) => {
    const services = await renderList();
    await act(() => addTriggers(services, [buildTrigger("::new", entries)]));
    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
  });

  it("shows the remaining uses of a temporary trigger", async () => {
    await renderList();
    expect(getCard("::wifi")).toHaveTextContent(/2 uses left/);
  });

  it("is marked when premium lapses", async () => {
    const services = await renderList();
    await act(() => setPremium(services, false));
    expect(getCard("::wifi")).toHaveTextContent(/Needs Premium/);
  });

  it("toggles the favorite", async () => {
    const services = await renderList();
    await pressButton("Add ::sig to favorites");
    expect(getStoredTrigger(services, "::sig").favorite).toBe(true);
  });
});

describe("search and filters", () => {
  it("searches the content without accents", async () => {
    await renderList();
    await searchFor("direccion");
    expect(getListedKeywords()).toEqual(["::addr"]);
  });

  it("counts the results", async () => {
    await renderList();
    await searchFor("re");
    expect(screen.getByText("2 triggers")).toBeOnTheScreen();
  });

  it("ends the search on Back", async () => {
    const { platform } = await renderList();
    await searchFor("maple");
    await act(() => platform.device.pressBack());
    expect(getListedKeywords()).toEqual(["::addr", "::sig", "::wifi"]);
  });

  it.each([
    ["Favorites", ["::addr"]],
    ["Work", ["::sig"]],
    ["No category", ["::addr", "::wifi"]],
  ])("filters by %s", async (name, expected) => {
    await renderList();
    await pressControl("radio", name);
    expect(getListedKeywords()).toEqual(expected);
  });

  it("shows every trigger again from the no-results state", async () => {
    await renderList();
    await pressControl("radio", "Work");
    await searchFor("zebra");
    await pressButton("Show all triggers");
    expect(getListedKeywords()).toEqual(["::addr", "::sig", "::wifi"]);
  });

  it.each([
    ["Work", { categoryId: WORK.id, favorite: false }],
    ["Favorites", { categoryId: null, favorite: true }],
  ])("creates a trigger that passes the filter %s", async (name, expected) => {
    const services = await renderList();
    await pressControl("radio", name);
    await pressButton("New trigger");
    await fillField("Keyword", "::new");
    await fillField("Text", "Hello");
    expect(await submitTrigger(services, "::new")).toMatchObject(expected);
  });

  it("drops the filter of a deleted category", async () => {
    const { library } = await renderList();
    await pressControl("radio", "Work");
    await act(() =>
      library.commitChange((state) => planCategoryDeletion(state, WORK.id)),
    );
    expect(screen.getByRole("radio", { name: "All" })).toBeChecked();
  });
});

describe("sorting", () => {
  it("applies the chosen sort", async () => {
    await renderList();
    await pressButton("Sort");
    await pressControl("radio", /Most used/);
    expect(getListedKeywords()).toEqual(["::wifi", "::addr", "::sig"]);
  });

  it("remembers the sort after a restart", async () => {
    const { platform } = await renderList();
    await pressButton("Sort");
    await pressControl("radio", /Recent/);
    const { settings } = await createTestServices({ platform });
    expect(settings.store.getState().triggerSort).toBe("recent");
  });

  it("hides the drag handles while a filter is on", async () => {
    await renderList({ triggerSort: "manual" });
    expect(screen.getByLabelText("Reorder ::sig")).toBeOnTheScreen();
    await pressControl("radio", "Work");
    expect(screen.queryByLabelText("Reorder ::sig")).toBeNull();
  });

  it("moves a trigger through its handle's accessibility action", async () => {
    await renderList({ triggerSort: "manual" });
    await fireEvent(
      screen.getByLabelText("Reorder ::sig"),
      "accessibilityAction",
      { nativeEvent: { actionName: "moveDown" } },
    );
    await waitFor(() =>
      expect(getListedKeywords()).toEqual(["::wifi", "::sig", "::addr"]),
    );
  });

  it("moves a search result to the top", async () => {
    await renderList({ triggerSort: "manual" });
    await searchFor("office");
    await selectTrigger("::addr");
    await pressButton("More options");
    await pressButton("Move to top");
    await searchFor("");
    expect(getListedKeywords()).toEqual(["::addr", "::sig", "::wifi"]);
  });

  it("pages a long manual order", async () => {
    const services = await createTestServices();
    await services.settings.update({ triggerSort: "manual" });
    await addTriggers(
      services,
      Array.from({ length: 41 }, (_, index) => buildTrigger(`::t${index}`)),
    );
    await renderApp(services);
    await userEvent.press(screen.getAllByLabelText("Next page")[0]);
    expect(getListedKeywords()).toEqual(["::t40"]);
  });
});

describe("a selection", () => {
  it("moves to a category", async () => {
    await renderList();
    await selectTrigger("::addr");
    await pressControl("checkbox", /::wifi/);
    await pressButton("Move to category");
    await userEvent.press(
      within(await screen.findByTestId("sheet")).getByRole("radio", {
        name: "Work",
      }),
    );
    await pressControl("radio", "Work");
    expect(getListedKeywords()).toEqual(["::addr", "::sig", "::wifi"]);
  });

  it("is deleted after a confirmation", async () => {
    await renderList();
    await selectTrigger("::addr");
    await pressControl("checkbox", /::wifi/);
    await pressButton("Delete");
    await pressButton("Delete");
    expect(getListedKeywords()).toEqual(["::sig"]);
  });

  it("leaves out the triggers that a filter hides", async () => {
    await renderList();
    await selectTrigger("::addr");
    await pressControl("checkbox", /::sig/);
    await pressControl("radio", "Work");
    expect(screen.getByLabelText("1 selected")).toBeOnTheScreen();
  });

  it("ends on Back", async () => {
    const { platform } = await renderList();
    await selectTrigger("::addr");
    await act(() => platform.device.pressBack());
    expect(screen.queryByRole("checkbox")).toBeNull();
  });

  it("duplicates one trigger", async () => {
    await renderList();
    await selectTrigger("::sig");
    await pressButton("Duplicate");
    expect(getCard("::copy-sig")).toHaveTextContent(/Best regardsWork/);
  });
});

describe("at the free limit", () => {
  it("opens the Paywall from New trigger", async () => {
    await renderList({ premium: false });
    await pressButton("New trigger");
    expect(await screen.findByText("Restore purchases")).toBeOnTheScreen();
  });

  it("opens the Paywall from Duplicate", async () => {
    await renderList({ premium: false });
    await selectTrigger("::sig");
    await pressButton("Duplicate");
    expect(await screen.findByText("Restore purchases")).toBeOnTheScreen();
  });
});
