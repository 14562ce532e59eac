import { screen } from "@testing-library/react-native";

import { createTestServices } from "../../../dev/testing/createTestServices";
import { renderComponent } from "../../../dev/testing/renderComponent";
import { AppText } from "./AppText";

it.each([
  ["polite", "polite"],
  ["off", "none"],
])("aria-live %s sets Android's live region to %s", async (live, expected) => {
  await renderComponent(
    await createTestServices(),
    <AppText aria-live={live}>Wrong PIN</AppText>,
  );
  expect(screen.getByText("Wrong PIN")).toHaveProp(
    "accessibilityLiveRegion",
    expected,
  );
});
