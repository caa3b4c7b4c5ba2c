import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { Text } from "@/components/display/text";
import { RADIUS, SIZE, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { YearCount } from "@/types/archive";

interface Props {
  /** Earliest first; at least one count is above 0. */
  yearCounts: YearCount[];
}

/** With more years than this, the labels leave out the century. */
const MAX_FULL_LABEL_COUNT = 8;

/** One bar a year, with the best year highlighted. Years that do not fit scroll, starting at the latest. */
export function AscentsChart({ yearCounts }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatter = useFormatter();
  const scrollRef = useRef<ScrollView>(null);
  const maxCount = Math.max(...yearCounts.map(({ count }) => count));
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.chart}
    >
      {yearCounts.map(({ year, count }) => (
        <View
          key={year}
          accessible
          role="img"
          aria-label={`${year}: ${t("summit.ascentCount", { count })}`}
          style={styles.column}
        >
          <Text variant="secondaryStrong" color={count === 0 ? "placeholder" : "onSurface"}>
            {formatter.formatNumber(count)}
          </Text>
          <View
            style={[
              styles.bar,
              {
                height: (SIZE.thumbnail * count) / maxCount,
                backgroundColor: count === maxCount ? colors.tertiary : colors.mountain,
              },
            ]}
          />
          <View style={[styles.axis, { borderColor: colors.outlineVariant }]}>
            <Text variant="caption">
              {yearCounts.length > MAX_FULL_LABEL_COUNT ? `’${String(year).slice(-2)}` : year}
            </Text>
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, alignItems: "flex-end" },
  column: { flexGrow: 1, minWidth: SPACING.xl, alignItems: "center" },
  bar: {
    width: "70%",
    maxWidth: SIZE.iconTile,
    marginTop: SPACING.xs,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  axis: {
    alignSelf: "stretch",
    alignItems: "center",
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.xs / 2,
    borderTopWidth: SIZE.border,
  },
});
