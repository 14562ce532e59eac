import { act, screen } from "@testing-library/react-native";

import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import { createTestServices } from "../../../../dev/testing/createTestServices";
import { fillField } from "../../../../dev/testing/editorActions";
import { pressButton } from "../../../../dev/testing/pressButton";
import { renderApp } from "../../../../dev/testing/renderApp";

async function renderVariables() {
  const services = await createTestServices({ premium: true });
  await services.variables.saveVariable({
    id: "1",
    name: "team",
    value: "Ops",
  });
  await addTriggers(services, [
    buildTrigger("::a", ["{var:team} {var:team}"]),
    buildTrigger("::b", ["Hi", "{var:TEAM}"]),
    buildTrigger("::c", ["\\{var:team}"]),
  ]);
  await renderApp(services);
  await pressButton("More options");
  await pressButton("Variables");
  return services;
}

it("shows the number of triggers that use a variable", async () => {
  await renderVariables();
  expect(screen.getByRole("button", { name: /team/ })).toHaveTextContent(
    /2 triggers/,
  );
});

it("lists a new variable", async () => {
  await renderVariables();
  await pressButton("New variable");
  await fillField("Name", "city");
  await fillField("Value", "Portland");
  await pressButton("Save");
  expect(await screen.findByRole("button", { name: /city/ })).toHaveTextContent(
    /Portland/,
  );
});

it("refuses a name that is taken and keeps the value", async () => {
  await renderVariables();
  await pressButton("New variable");
  await fillField("Name", "Team");
  await fillField("Value", "Sales");
  await pressButton("Save");
  await screen.findByText("You already have a variable with this name");
  expect(screen.getByLabelText("Value")).toHaveDisplayValue("Sales");
});

it("asks before Back discards a change", async () => {
  const { platform } = await renderVariables();
  await pressButton(/team/);
  await fillField("Value", "Sales");
  await act(() => platform.device.pressBack());
  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});

it("deletes a variable after saying how many triggers use it", async () => {
  const { variables } = await renderVariables();
  await pressButton(/team/);
  await pressButton("Delete");
  await screen.findByText(/used in 2 triggers/);
  await pressButton("Delete");
  await screen.findByText("No variables yet");
  expect(variables.store.getState().variables).toEqual([]);
});
