import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** The size of the view that receives the returned `onLayout` handler; 0 before the first layout. */
export function useLayoutSize(): { width: number; height: number; onLayout(event: LayoutChangeEvent): void } {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return {
    ...size,
    onLayout({ nativeEvent: { layout } }) {
      // A view in a hidden tab reports no width, and will have its previous size again.
      if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    },
  };
}
