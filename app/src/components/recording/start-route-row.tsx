import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/display/icon";
import { LineThumbnail } from "@/components/display/line-thumbnail";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import { SIZE, SPACING } from "@/constants/dimensions";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { RouteSummary } from "@/types/records";

interface Props {
  route: RouteSummary;
  onPress(): void;
}

export function StartRouteRow({ route, onPress }: Props): ReactElement {
  const formatter = useFormatter();
  const figures = [formatter.formatDistance(route.distanceM), formatter.formatDuration(route.estDurationMin * 60)];
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <LineThumbnail line={route.previewLine} kind="route" size={SIZE.row} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {route.name}
        </Text>
        <Text variant="secondary">{figures.map((figure) => figure.text).join(" · ")}</Text>
      </View>
      <Icon name="play-circle" size="xl" color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
});
