import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./text";

interface Props {
  label: string;
  text: string;
}

export function LabeledText({ label, text }: Props): ReactElement {
  return (
    <View accessible>
      <Text variant="label">{label}</Text>
      <Text selectable>{text}</Text>
    </View>
  );
}
