import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/display/badge";
import { GradeBadge } from "@/components/display/grade-badge";
import { LineThumbnail } from "@/components/display/line-thumbnail";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import { Panel } from "@/components/layout/panel";
import { SPACING } from "@/constants/dimensions";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { RouteSummary } from "@/types/records";
import { rateRoute } from "@/utils/plan/grades";

interface Props {
  route: RouteSummary;
  onPress(): void;
}

export function RouteCard({ route, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const figures = [
    formatter.formatDistance(route.distanceM).text,
    `↑\u00A0${formatter.formatElevation(route.ascentM).text}`,
    formatter.formatDuration(route.estDurationMin * 60).text,
  ];
  return (
    <Touchable onPress={() => onPress()}>
      <Panel style={styles.card}>
        <LineThumbnail line={route.previewLine} kind="route" />
        <View style={styles.content}>
          <Text variant="section" numberOfLines={2}>
            {route.name}
          </Text>
          <Text variant="secondary">{figures.join(" · ")}</Text>
          <View style={styles.badges}>
            <GradeBadge {...rateRoute(route.pathGrades)} />
            {route.restrictionHits.length > 0 && (
              <Badge
                tone="danger"
                icon="alert-outline"
                label={t("plan.restrictionCount", { count: route.restrictionHits.length })}
              />
            )}
          </View>
        </View>
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: SPACING.md },
  content: { flex: 1, gap: SPACING.xs },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});
