import { fireEvent, screen } from "@testing-library/react-native";

import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import { createTestServices } from "../../../../dev/testing/createTestServices";
import { openSettings } from "../../../../dev/testing/openSettings";
import { pressButton } from "../../../../dev/testing/pressButton";

const LONGEST_KEYWORD = `::${"a".repeat(30)}`;

async function enterPrefix(prefix: string) {
  const services = await createTestServices();
  await addTriggers(services, [
    buildTrigger("::sig"),
    buildTrigger(LONGEST_KEYWORD),
  ]);
  await openSettings(services, /Prefix/);
  await fireEvent.changeText(screen.getByLabelText("Prefix"), prefix);
  return services;
}

it("previews the keywords before anything is stored", async () => {
  const { library } = await enterPrefix(";");
  expect(screen.getByLabelText("::sig becomes ;sig")).toBeOnTheScreen();
  expect(library.store.getState().prefix).toBe("::");
});

it("returns to Settings with the saved prefix", async () => {
  await enterPrefix(";");
  await pressButton("Save");
  expect(
    await screen.findByRole("button", { name: /Prefix\s*;/ }),
  ).toBeOnTheScreen();
});

it("names a keyword that would be too long", async () => {
  await enterPrefix(";;;");
  expect(screen.getByText(LONGEST_KEYWORD)).toBeOnTheScreen();
  expect(
    screen.getByText("Would be longer than 32 characters"),
  ).toBeOnTheScreen();
});

it.each(["::", "", "; ", ";;;", ";;;;"])(
  "disables Save for %j",
  async (prefix) => {
    await enterPrefix(prefix);
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  },
);

it("shows the error of an invalid prefix", async () => {
  await enterPrefix("; ");
  expect(screen.getByText("A prefix can't contain spaces")).toBeOnTheScreen();
});

it("warns about a prefix of letters", async () => {
  await enterPrefix("x");
  expect(screen.getByText(/can happen by accident/)).toBeOnTheScreen();
});

it("asks before it discards an edited prefix", async () => {
  await enterPrefix(";");
  await pressButton("Back");
  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});

it("keeps the entered prefix when the transaction fails", async () => {
  const { database } = await enterPrefix(";");
  jest
    .spyOn(database, "runTransaction")
    .mockRejectedValueOnce(new Error("SQLITE_FULL"));
  await pressButton("Save");
  expect(await screen.findByText(/That didn't work/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Prefix")).toHaveDisplayValue(";");
});
