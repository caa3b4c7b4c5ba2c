import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useLayoutEffect, useRef, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { SCREEN_PADDING } from "@/constants/dimensions";

/** The scrolling content of a screen with any number of rows. */
export function VirtualList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // By default the list would follow its first visible row when rows are added, filtered or sorted.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={SCREEN_PADDING}
      CellRendererComponent={ListCell}
      {...props}
    />
  );
}

/** FlashList's `onLayout` throws once its index has left the list, so a late event goes to the current one, if any. */
function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
