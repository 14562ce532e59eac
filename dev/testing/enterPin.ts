import { fireEvent, screen, waitFor } from "@testing-library/react-native";

export async function pressDigits(digits: string): Promise<void> {
  for (const digit of digits) {
    await fireEvent.press(screen.getByRole("button", { name: digit }));
  }
}

/** Presses the keys of a complete PIN, and waits until the screen has checked it. */
export async function enterPin(pin: string): Promise<void> {
  await pressDigits(pin);
  await waitFor(() => {
    if (screen.queryByLabelText(`${pin.length} digits entered`))
      throw new Error(`The keypad still holds ${pin.length} digits`);
  });
}
