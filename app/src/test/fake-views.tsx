import { useImperativeHandle } from "react";
import { View } from "react-native";

import type { DatePickerProps } from "@/platform/date-picker";
import type { MapViewProps } from "@/platform/map-view";

/** Projects one thousandth of a degree to one dp. */
export const fakeMapHandle = {
  moveCamera: jest.fn(),
  project: jest.fn(async ({ lat, lon }) => ({ x: lon * 1000, y: -lat * 1000 })),
  unproject: jest.fn(async ({ x, y }) => ({ lat: -y / 1000, lon: x / 1000 })),
  queryFeatures: jest.fn(async () => []),
};

/** Exposes its props on the element with the test id "map", for `fireEvent` and for assertions. */
export function FakeMapView({ ref, ...props }: MapViewProps) {
  useImperativeHandle(ref, () => fakeMapHandle);
  return <View testID="map" {...props} />;
}

/** Find it by its label, then `fireEvent(picker, "change", "2027-07-10")`. */
export function FakeDatePicker(props: DatePickerProps) {
  return <View {...props} />;
}
