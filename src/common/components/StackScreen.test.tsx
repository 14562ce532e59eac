import {
  createNavigationContainerRef,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, screen } from "@testing-library/react-native";

import { createTestServices } from "../../../dev/testing/createTestServices";
import { renderComponent } from "../../../dev/testing/renderComponent";
import { StackScreen } from "./StackScreen";

const Stack = createNativeStackNavigator();
const ROUTES = [{ name: "First" }, { name: "Second" }, { name: "Third" }];

it("closes one screen when Back is pressed twice before a render", async () => {
  const navigationRef = createNavigationContainerRef();
  await renderComponent(
    await createTestServices(),
    <NavigationContainer ref={navigationRef} initialState={{ routes: ROUTES }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {ROUTES.map(({ name }) => (
          <Stack.Screen key={name} name={name}>
            {() => <StackScreen title={name} />}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
  );
  // `fireEvent` would render between the presses.
  const { onClick } = screen.getByRole("button", { name: "Back" }).props;

  await act(() => {
    onClick({});
    onClick({});
  });

  expect(navigationRef.getCurrentRoute().name).toBe("Second");
});
