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
import { pressButton } from "../../../../dev/testing/pressButton";
import { renderApp } from "../../../../dev/testing/renderApp";
import { TRY_IT_URL } from "../domain/tryItUrl";

async function renderTryIt(entries = ["Best regards"]) {
  const services = await createTestServices({ premium: true });
  await addTriggers(services, [buildTrigger("::sig", entries)]);
  services.platform.device.incomingUrls.emit(TRY_IT_URL);
  await renderApp(services);
  const pressAndSettle = async (name) => {
    await pressButton(name);
    await act(() => services.platform.clock.advanceTime(200));
  };
  return { services, pressAndSettle };
}

const getMessageField = () => screen.getByLabelText("Message");

it("expands the keyword of a tapped chip", async () => {
  const { pressAndSettle } = await renderTryIt();
  await pressAndSettle("::sig");
  expect(getMessageField()).toHaveDisplayValue("Best regards");
});

it("restores the keyword on Backspace", async () => {
  const { services, pressAndSettle } = await renderTryIt();
  await pressAndSettle("::sig");
  await fireEvent(getMessageField(), "change", {
    nativeEvent: { text: "Best regard", selection: { start: 11, end: 11 } },
  });
  await act(() => services.platform.clock.advanceTime(200));
  expect(getMessageField()).toHaveDisplayValue("::sig");
});

it("inserts the selected choice of a prompt", async () => {
  const { pressAndSettle } = await renderTryIt(["[input:Size=S|M]"]);
  await pressAndSettle("::sig");
  await userEvent.press(screen.getByRole("radio", { name: "M" }));
  await pressAndSettle("Confirm");
  expect(getMessageField()).toHaveDisplayValue("M");
});

it("copies the field", async () => {
  const { services, pressAndSettle } = await renderTryIt();
  await pressAndSettle("::sig");
  await pressAndSettle("Copy");
  expect(await services.platform.clipboard.getText()).toBe("Best regards");
});

it("empties the field on Send", async () => {
  const { pressAndSettle } = await renderTryIt();
  await pressAndSettle("::sig");
  await pressAndSettle("Send");
  expect(getMessageField()).toHaveDisplayValue("");
});
