import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import { createTestServices } from "../../../../dev/testing/createTestServices";
import { saveLibraryVariable } from "./saveLibraryVariable";

const TEAM = { id: "1", name: "team", value: "Ops" };

async function createServicesWithVariables() {
  const services = await createTestServices();
  await services.variables.saveVariable(TEAM);
  await services.variables.saveVariable({ id: "2", name: "city", value: "" });
  await addTriggers(services, [
    buildTrigger("::a", ["{var:TEAM} \\{var:team}"]),
  ]);
  return services;
}

function getStoredText({ library }) {
  return [...library.store.getState().triggers.values()][0].entries[0].text;
}

it("renames the variable", async () => {
  const services = await createServicesWithVariables();
  await saveLibraryVariable(services, { ...TEAM, name: "crew" });
  expect(services.variables.findVariableValue("crew")).toBe("Ops");
});

it("updates the unescaped tokens of a renamed variable", async () => {
  const services = await createServicesWithVariables();
  await saveLibraryVariable(services, { ...TEAM, name: "crew" });
  expect(getStoredText(services)).toBe("{var:crew} \\{var:team}");
});

it("changes no token when the new name is taken", async () => {
  const services = await createServicesWithVariables();
  const error = await saveLibraryVariable(services, { ...TEAM, name: "City" });
  expect(error).toBe("nameTaken");
  expect(getStoredText(services)).toBe("{var:TEAM} \\{var:team}");
});
