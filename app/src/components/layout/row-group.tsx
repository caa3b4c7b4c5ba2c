import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { SPACING } from "@/constants/dimensions";

interface Props {
  children: ReactNode;
}

/** Rows with dividers between them, inside a panel or a sheet. */
export function RowGroup({ children }: Props): ReactElement {
  return (
    <View style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the padding of the first and the last row.
  group: { marginVertical: -SPACING.sm },
});
