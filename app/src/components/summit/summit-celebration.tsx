import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from "react-native-reanimated";

import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import type { ColorRole } from "@/constants/colors";
import { ANIMATION_DURATION_MS, RADIUS_ROUND, SIZE, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import { useFormatter } from "@/hooks/settings/useFormatter";
import { useClimbedOsmIds } from "@/hooks/summit/useClimbedOsmIds";
import type { Summit } from "@/types/records";

import { ConfettiPiece } from "./confetti-piece";

interface Props {
  /** The summits that the hike reached for the first time; at least one. */
  summits: Summit[];
}

const SPRING = { duration: 900, dampingRatio: 0.5 };
const CONFETTI_COUNT = 12;
const CONFETTI_COLORS: ColorRole[] = ["tertiary", "primary", "success"];
const CONFETTI = Array.from({ length: CONFETTI_COUNT }, (_, index) => ({
  angleDegrees: (360 * index) / CONFETTI_COUNT,
  distance: SIZE.thumbnail / 2 - (index % 2) * SPACING.xs,
  color: CONFETTI_COLORS[index % CONFETTI_COLORS.length],
}));

export function SummitCelebration({ summits }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatter = useFormatter();
  const loggedCount = useClimbedOsmIds().size;
  const progress = useSharedValue(0);
  const medalStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));
  useEffect(() => {
    progress.set(withDelay(ANIMATION_DURATION_MS, withSpring(1, SPRING)));
  }, [progress]);

  const facts = [
    summits.length === 1 && summits[0].eleM !== null && formatter.formatElevation(summits[0].eleM).text,
    t("summit.celebration.total", { count: Math.max(loggedCount, summits.length) }),
  ];
  return (
    <Panel style={[styles.panel, { backgroundColor: colors.tertiaryContainer }]}>
      <View aria-hidden style={styles.burst}>
        {CONFETTI.map((piece) => (
          <ConfettiPiece key={piece.angleDegrees} {...piece} progress={progress} />
        ))}
        <Animated.View style={[styles.medal, { backgroundColor: colors.tertiary }, medalStyle]}>
          <Icon name="flag-variant" color="onTertiary" />
        </Animated.View>
      </View>
      <View accessible role="status" aria-live="polite" style={styles.texts}>
        <Text variant="label" color="tertiary">
          {t("summit.celebration.title", { count: summits.length })}
        </Text>
        <Text variant={summits.length === 1 ? "title" : "section"} color="onTertiaryContainer" numberOfLines={3}>
          {summits.map((summit) => summit.name ?? t("summit.unnamed")).join(", ")}
        </Text>
        <Text variant="secondary">{facts.filter(Boolean).join(" · ")}</Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  burst: { width: SIZE.thumbnail, height: SIZE.thumbnail, alignItems: "center", justifyContent: "center" },
  medal: { padding: SPACING.md, borderRadius: RADIUS_ROUND },
  texts: { flex: 1 },
});
