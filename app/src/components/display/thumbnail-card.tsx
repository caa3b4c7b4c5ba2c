import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CheckMark } from "@/components/form/check-mark";
import { Touchable } from "@/components/form/touchable";
import { Panel } from "@/components/layout/panel";
import { SPACING } from "@/constants/dimensions";
import { useFormatter } from "@/hooks/settings/useFormatter";

import { Text } from "./text";

interface Props {
  thumbnail: ReactElement;
  title: string;
  figures: { distanceM: number; ascentM: number | null; durationS: number | null } | null;
  /** Makes the card a checkbox; without it the card is a button. */
  isChecked?: boolean;
  onPress(): void;
  /** Badges and short texts for the last line. */
  children: ReactNode;
}

/** A route, hike or collection in a list. */
export function ThumbnailCard({ thumbnail, title, figures, isChecked, onPress, children }: Props): ReactElement {
  const formatter = useFormatter();
  const figureTexts = figures && [
    formatter.formatDistance(figures.distanceM).text,
    `↑\u00A0${formatter.formatElevation(figures.ascentM).text}`,
    formatter.formatDuration(figures.durationS).text,
  ];
  return (
    <Touchable
      role={isChecked === undefined ? "button" : "checkbox"}
      aria-checked={isChecked}
      onPress={() => onPress()}
    >
      <Panel style={styles.card}>
        {thumbnail}
        <View style={styles.content}>
          <Text variant="section" numberOfLines={2}>
            {title}
          </Text>
          {figureTexts && <Text variant="secondary">{figureTexts.join(" · ")}</Text>}
          <View style={styles.lastLine}>{children}</View>
        </View>
        {isChecked !== undefined && <CheckMark isChecked={isChecked} />}
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: SPACING.md },
  content: { flex: 1, gap: SPACING.xs },
  lastLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm, rowGap: SPACING.xs },
});
