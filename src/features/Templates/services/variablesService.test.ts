import { createTestServices } from "../../../../dev/testing/createTestServices";

const TEAM_VARIABLE = { id: "1", name: "Equipo_ñ", value: "Ops" };

it("finds a value without regard to case", async () => {
  const { variables } = await createTestServices();
  await variables.saveVariable(TEAM_VARIABLE);
  expect(variables.findVariableValue("EQUIPO_Ñ")).toBe("Ops");
});

it.each([
  ["", "nameInvalid"],
  ["two words", "nameInvalid"],
  ["equipo_ñ", "nameTaken"],
])("rejects the name %j with %s", async (name, expected) => {
  const { variables } = await createTestServices();
  await variables.saveVariable(TEAM_VARIABLE);
  expect(await variables.saveVariable({ id: "2", name, value: "" })).toBe(
    expected,
  );
});

it("finds no value after a delete", async () => {
  const { variables } = await createTestServices();
  await variables.saveVariable(TEAM_VARIABLE);
  await variables.deleteVariable(TEAM_VARIABLE.id);
  expect(variables.findVariableValue(TEAM_VARIABLE.name)).toBeUndefined();
});
