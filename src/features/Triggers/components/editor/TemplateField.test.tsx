import { fireEvent, screen, within } from "@testing-library/react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { buildTrigger } from "../../../../../dev/testing/buildTrigger";
import {
  fillField,
  pressControl,
  renderTriggerEditor,
} from "../../../../../dev/testing/editorActions";
import { pressButton } from "../../../../../dev/testing/pressButton";

const getTextField = () => screen.getByLabelText("Text");
const getPreview = () => screen.getByTestId("template-preview");

function renderTemplate(template) {
  return renderTriggerEditor(
    [
      buildTrigger("::edited", [template]),
      buildTrigger("::sig", ["Best regards"]),
      buildTrigger("::addr", ["14 Maple Street"]),
    ],
    { premium: true },
  );
}

describe("the insert buttons", () => {
  it("replace the selection", async () => {
    await renderTemplate("a b c");
    await fireEvent(getTextField(), "selectionChange", {
      nativeEvent: { selection: { start: 2, end: 3 } },
    });
    await pressButton("Cursor");
    expect(getTextField()).toHaveDisplayValue("a {cursor} c");
  });

  it("insert a date with an offset and a pattern", async () => {
    await renderTemplate("Due ");
    await pressButton("Date");
    await pressControl("radio", "In a week");
    await pressButton(/yyyy-MM-dd/);
    expect(getTextField()).toHaveDisplayValue("Due {date+1w:yyyy-MM-dd}");
  });

  it("insert a custom time", async () => {
    await renderTemplate("At ");
    await pressButton("Time");
    await pressButton(/Custom/);
    await fillField("From now", "-2");
    await pressControl("radio", "Hours");
    await pressButton("Insert");
    expect(getTextField()).toHaveDisplayValue("At {time-2h:HH:mm}");
  });

  it("insert a variable that is created on the way", async () => {
    await renderTemplate("Call ");
    await pressButton("Variable");
    await pressButton(/New variable/);
    await fillField("Name", "phone");
    await pressButton("Save");
    expect(
      await screen.findByDisplayValue("Call {var:phone}"),
    ).toBeOnTheScreen();
  });

  it("insert a trigger that is found by its text", async () => {
    await renderTemplate("At ");
    await pressButton("Trigger");
    await fillField("Search triggers", "maple");
    expect(screen.queryByText("::sig")).toBeNull();
    await pressButton(/::addr/);
    expect(getTextField()).toHaveDisplayValue("At {trigger:addr}");
  });

  it("insert a prompt with a default value", async () => {
    await renderTemplate("Hi ");
    await pressButton("Fill-in");
    await fillField("Ask for", "Name");
    await fillField("Default answer", "Ana");
    await pressButton("Insert");
    expect(getTextField()).toHaveDisplayValue("Hi [input:Name=Ana]");
  });

  it("insert a prompt with choices", async () => {
    await renderTemplate("In ");
    await pressButton("Fill-in");
    await pressControl("radio", "Pick from a list");
    await fillField("Ask for", "Size");
    await fillField("Choices", "S\nM");
    await pressButton("Insert");
    expect(getTextField()).toHaveDisplayValue("In [input:Size=S|M]");
  });

  it("dock on the keyboard while the field is focused", async () => {
    jest
      .mocked(useKeyboardState)
      .mockImplementation((selector) => selector({ isVisible: true }));
    await renderTemplate("Hi");
    expect(screen.queryByTestId("insert-bar")).toBeNull();
    await fireEvent(getTextField(), "focus");
    const bar = within(await screen.findByTestId("insert-bar"));
    expect(bar.getByRole("button", { name: "Date" })).toBeOnTheScreen();
  });
});

describe("the preview", () => {
  it("follows the text and resolves nested triggers", async () => {
    await renderTemplate("Hi");
    await fillField("Text", "Hi [input:Name]. {trigger:sig}");
    expect(getPreview()).toHaveTextContent("Hi Name . Best regards");
  });

  it("shows the value of a variable created from its warning", async () => {
    await renderTemplate("Team {var:team}");
    await pressButton(/No variable is called team/);
    await fillField("Value", "Ops");
    await pressButton("Save");
    expect(await screen.findByText("Team Ops")).toBeOnTheScreen();
  });

  it.each([
    ["{trigger:nope}", /No trigger is called nope/],
    ["{date:YYYY}", /{date:YYYY} is not a valid format/],
  ])("flags %s", async (template, message) => {
    await renderTemplate(template);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
