import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Sheet } from "@/components/dialog/sheet";
import { Text } from "@/components/display/text";
import { Button } from "@/components/form/button";
import { RouteCard } from "@/components/plan/route-card";
import { TruncatedRows } from "@/components/plan/truncated-rows";
import { SPACING } from "@/constants/dimensions";
import type { RouteSummary } from "@/types/records";

interface Props {
  routes: RouteSummary[];
  /** `routeId` is null for a free recording. */
  onStart(routeId: string | null): void;
  onClose(): void;
}

export function StartSheet({ routes, onStart, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t("recording.start.title")}
      onClose={onClose}
      footer={
        <Button
          isLarge
          variant="record"
          icon="record-circle-outline"
          label={t("recording.start.free")}
          onPress={() => onStart(null)}
        />
      }
    >
      <Text color="onSurfaceVariant">{t("recording.start.routeHint")}</Text>
      <TruncatedRows>
        {routes.map((route) => (
          <View key={route.id} style={styles.card}>
            <RouteCard route={route} onPress={() => onStart(route.id)} />
          </View>
        ))}
      </TruncatedRows>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Offsets the card's padding, so that its thumbnail lines up with the sheet's text.
  card: { marginHorizontal: -SPACING.md },
});
