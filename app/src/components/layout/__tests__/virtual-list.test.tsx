import { renderAsync, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { VirtualList } from "../virtual-list";

function createList(names) {
  return <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

it("ignores the late layout event of a row that has left the list", async () => {
  await renderAsync(createList(["First", "Second"]));
  const { onLayout } = screen.UNSAFE_root.find(({ type, props }) => type === "View" && props.index === 1).props;

  await screen.rerenderAsync(createList(["First"]));

  expect(() => onLayout({ nativeEvent: { layout: { width: 100, height: 100 } } })).not.toThrow();
});
