import {
  act,
  fireEvent,
  screen,
  userEvent,
} from "@testing-library/react-native";

import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import { createTestServices } from "../../../../dev/testing/createTestServices";
import { renderApp } from "../../../../dev/testing/renderApp";
import { TRY_IT_URL } from "../domain/tryItUrl";

async function renderTryIt(entries = ["Best regards"]) {
  const services = await createTestServices({ premium: true });
  await addTriggers(services, [buildTrigger("::sig", entries)]);
  services.platform.device.incomingUrls.emit(TRY_IT_URL);
  await renderApp(services);
  const pressButton = async (name) => {
    await userEvent.press(await screen.findByRole("button", { name }));
    await act(() => services.platform.clock.advanceTime(200));
  };
  return { services, pressButton };
}

const getMessageField = () => screen.getByLabelText("Message");

it("expands the keyword of a tapped chip", async () => {
  const { pressButton } = await renderTryIt();
  await pressButton("::sig");
  expect(getMessageField()).toHaveDisplayValue("Best regards");
});

it("restores the keyword on Backspace", async () => {
  const { services, pressButton } = await renderTryIt();
  await pressButton("::sig");
  await fireEvent(getMessageField(), "change", {
    nativeEvent: { text: "Best regard", selection: { start: 11, end: 11 } },
  });
  await act(() => services.platform.clock.advanceTime(200));
  expect(getMessageField()).toHaveDisplayValue("::sig");
});

it("inserts the selected choice of a prompt", async () => {
  const { pressButton } = await renderTryIt(["[input:Size=S|M]"]);
  await pressButton("::sig");
  await userEvent.press(screen.getByRole("radio", { name: "M" }));
  await pressButton("Confirm");
  expect(getMessageField()).toHaveDisplayValue("M");
});

it("copies the field", async () => {
  const { services, pressButton } = await renderTryIt();
  await pressButton("::sig");
  await pressButton("Copy");
  expect(await services.platform.clipboard.getText()).toBe("Best regards");
});

it("empties the field on Send", async () => {
  const { pressButton } = await renderTryIt();
  await pressButton("::sig");
  await pressButton("Send");
  expect(getMessageField()).toHaveDisplayValue("");
});
