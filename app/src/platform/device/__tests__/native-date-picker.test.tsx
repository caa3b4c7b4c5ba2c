import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";

import { NativeDatePicker } from "../native-date-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();

function renderPicker(operatingSystem) {
  jest.replaceProperty(Platform, "OS", operatingSystem);
  render(<NativeDatePicker value="2027-01-10" valueText="10 Jan 2027" accessibilityLabel="Date" onChange={onChange} />);
}

it("reports the calendar date chosen in the iOS control", () => {
  renderPicker("ios");

  fireEvent(screen.getByLabelText("Date"), "valueChange", {}, new Date(2027, 6, 10, 0, 5));

  expect(onChange).toHaveBeenCalledWith("2027-07-10");
});

it("opens the Android dialog at the current value", async () => {
  renderPicker("android");

  await userEvent.press(screen.getByText("10 Jan 2027"));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
    expect.objectContaining({ mode: "date", value: new Date(2027, 0, 10, 12) }),
  );
});
