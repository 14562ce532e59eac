import { fireEvent, screen } from "@testing-library/react-native";

import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import { createTestServices } from "../../../../dev/testing/createTestServices";
import { pressButton } from "../../../../dev/testing/pressButton";
import { renderApp } from "../../../../dev/testing/renderApp";

async function openCategories() {
  const services = await createTestServices();
  await services.library.commitChange(() => ({
    savedCategories: [{ id: "work", name: "Work", sortIndex: 0 }],
  }));
  await addTriggers(services, [
    buildTrigger("::sig", ["Best regards"], { id: "sig", categoryId: "work" }),
    buildTrigger("::addr"),
  ]);
  await renderApp(services);
  await pressButton("More options");
  await pressButton("Categories");
  return services;
}

async function saveName(name) {
  await fireEvent.changeText(screen.getByLabelText("Name"), name);
  await pressButton("Save");
}

it("counts the triggers of each category", async () => {
  await openCategories();
  expect(screen.getByRole("button", { name: /^Work/ })).toHaveTextContent(
    "Work1 trigger",
  );
});

it("creates a category", async () => {
  await openCategories();
  await pressButton("New category");
  await saveName("Personal");
  expect(screen.getByRole("button", { name: /^Personal/ })).toBeOnTheScreen();
});

it("refuses a name that differs only in case", async () => {
  await openCategories();
  await pressButton("New category");
  await saveName("WORK");
  expect(
    screen.getByText("You already have a category with this name"),
  ).toBeOnTheScreen();
});

it("renames a category and keeps its triggers", async () => {
  await openCategories();
  await pressButton(/^Work/);
  await pressButton("Rename");
  await saveName("Office");
  expect(screen.getByRole("button", { name: /^Office/ })).toHaveTextContent(
    "Office1 trigger",
  );
});

it("leaves the triggers of a deleted category uncategorized", async () => {
  const { library } = await openCategories();
  await pressButton(/^Work/);
  await pressButton("Delete");
  await pressButton("Delete");
  const { categories, triggers } = library.store.getState();
  expect(categories).toEqual([]);
  expect(triggers.get("sig").categoryId).toBeNull();
});
