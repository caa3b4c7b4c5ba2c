import { screen, userEvent } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { createTestContext } from "@/test/context";
import { renderElement } from "@/test/render";

import { NameDialog } from "../name-dialog";

const onSave = jest.fn();

async function saveName(initialName) {
  await renderElement(
    await createTestContext(),
    <NameDialog title="Rename" initialName={initialName} onSave={onSave} onCancel={jest.fn()} />,
  );
  await userEvent.press(screen.getByRole("button", { name: "Save" }));
}

it("saves the name without surrounding spaces", async () => {
  await saveName("  Ridge walk ");

  expect(onSave).toHaveBeenCalledWith("Ridge walk");
});

it("dismisses the keyboard of the screen below it when it opens", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await saveName("Ridge walk");

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it.each([
  ["a blank name", "  ", "Enter a name"],
  ["a name over the limit", "a".repeat(121), "Use at most 120 characters"],
])("refuses %s", async (_case, name, expectedMessage) => {
  await saveName(name);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();
});
