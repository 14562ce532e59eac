import { screen } from "@testing-library/react-native";

import { createTestServices } from "../../../dev/testing/createTestServices";
import { renderComponent } from "../../../dev/testing/renderComponent";
import { TextField } from "./TextField";

it("links a filled input to a label that TalkBack can read", async () => {
  await renderComponent(
    await createTestServices(),
    <TextField label="Keyword" value="::sig" />,
  );
  expect(screen.getByDisplayValue("::sig")).toHaveProp(
    "aria-labelledby",
    screen.getByText("Keyword").props.nativeID,
  );
});
