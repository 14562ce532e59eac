import { render, screen, userEvent } from "@testing-library/react-native";

import {
  createTestPlatform,
  createTestServices,
} from "../../dev/testing/createTestServices";
import { renderApp } from "../../dev/testing/renderApp";
import { Root } from "./Root";
import { createRuntime } from "./runtime";

it("opens on the Triggers tab", async () => {
  await renderApp(await createTestServices());
  expect(await screen.findByRole("tab", { name: "Triggers" })).toBeSelected();
});

describe("a database that cannot be opened", () => {
  async function renderFailedStartup() {
    const { platform } = await createTestServices({
      platform: createTestPlatform(),
    });
    jest
      .spyOn(platform, "openSqlConnection")
      .mockRejectedValueOnce(new Error("SQLITE_IOERR"));
    const runtime = createRuntime(platform);
    await runtime.startServices();
    await render(<Root runtime={runtime} />);
  }

  it("shows an error", async () => {
    await renderFailedStartup();
    expect(
      screen.getByText("Your library could not be opened"),
    ).toBeOnTheScreen();
  });

  it("opens on a retry", async () => {
    await renderFailedStartup();
    await userEvent.press(screen.getByRole("button", { name: "Try again" }));
    expect(
      await screen.findByRole("tab", { name: "Triggers" }),
    ).toBeOnTheScreen();
  });
});
