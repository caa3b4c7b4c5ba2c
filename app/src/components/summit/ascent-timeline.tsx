import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/display/badge";
import { ListRow } from "@/components/layout/list-row";
import { RADIUS_ROUND, SIZE, SPACING } from "@/constants/dimensions";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { SummitAscent } from "@/types/archive";

interface Props {
  /** Latest first. */
  ascents: SummitAscent[];
}

export function AscentTimeline({ ascents }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const lineStyle = { backgroundColor: colors.outlineVariant };
  return (
    <View style={styles.timeline}>
      {ascents.map(({ id, reachedAt, hike }, index) => {
        const isFirstAscent = index === ascents.length - 1;
        return (
          <View key={id} style={styles.entry}>
            <View style={styles.axis}>
              <View style={[styles.line, index > 0 && lineStyle]} />
              <View style={[styles.dot, { backgroundColor: colors.tertiary }]} />
              <View style={[styles.line, !isFirstAscent && lineStyle]} />
            </View>
            <View style={styles.row}>
              <ListRow
                title={
                  hike.totalTimeS === null
                    ? formatter.formatDate(hike.localDate)
                    : formatter.formatDateTime(reachedAt, hike.timeZone)
                }
                description={hike.name}
                trailing={isFirstAscent ? <Badge tone="highlight" label={t("summit.firstAscent")} /> : undefined}
                onPress={() => navigation.navigate("HikeDetail", { hikeId: hike.id })}
              />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { marginVertical: -SPACING.sm },
  entry: { flexDirection: "row", gap: SPACING.md },
  axis: { alignItems: "center", gap: SPACING.xs },
  line: { flex: 1, width: 2 * SIZE.border },
  dot: { width: SPACING.md, height: SPACING.md, borderRadius: RADIUS_ROUND },
  row: { flex: 1 },
});
