import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg from "react-native-svg";

import { Text } from "@/components/display/text";
import { OVERLAY_COLORS } from "@/constants/colors";
import { SIZE, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import { useLayoutSize } from "@/hooks/app/useLayoutSize";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { LatLon, LatLonEle } from "@/types/geo";
import { createProfile, findSampleAtDistance, type ProfileSample } from "@/utils/track/profile";

import { ProfileAxes } from "./profile-axes";
import { ProfileCursor } from "./profile-cursor";
import { ProfileCurve } from "./profile-curve";
import { ProfileHighlights, type ProfileHighlight } from "./profile-highlights";
import { createProfileScales } from "./profile-scales";
import { ProfileSummits, type ProfileSummit } from "./profile-summits";

interface Props {
  /** The segments of a track, or `[geometry]` of a route. Must be memoized. */
  lines: LatLonEle[][];
  height?: number;
  summits?: ProfileSummit[];
  /** Challenging stretches. */
  highlights?: ProfileHighlight[];
  /** Marks the hiker at this distance from the start. */
  positionDistanceM?: number | null;
  /** Called with the position under the finger, and with null when the finger lifts. */
  onScrub?(position: LatLon | null): void;
}

export function ElevationProfile({
  lines,
  height = SIZE.chart,
  summits,
  highlights,
  positionDistanceM = null,
  onScrub,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatter = useFormatter();
  const { width, onLayout } = useLayoutSize();
  const [scrubbedSample, setScrubbedSample] = useState<ProfileSample | null>(null);
  const profile = useMemo(() => createProfile(lines), [lines]);
  const scales = useMemo(() => profile && createProfileScales(profile, width, height), [profile, width, height]);

  if (!profile || !scales) {
    return (
      <Text variant="secondary" style={styles.missing}>
        {t("common.profile.missing")}
      </Text>
    );
  }

  function selectSample(sample: ProfileSample | null): void {
    setScrubbedSample(sample);
    onScrub?.(sample);
  }

  // Only a horizontal drag scrubs, so that a vertical one still scrolls the screen.
  const scrubGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SPACING.xs, SPACING.xs])
    .failOffsetY([-SPACING.md, SPACING.md])
    .onUpdate(({ x }) => selectSample(findSampleAtDistance(profile, scales.x.invert(x))))
    .onFinalize(() => selectSample(null));

  const description = t("common.profile.description", {
    min: formatter.formatElevation(profile.minEleM).text,
    max: formatter.formatElevation(profile.maxEleM).text,
    distance: formatter.formatDistance(profile.distanceM).text,
  });

  return (
    <GestureDetector gesture={scrubGesture}>
      <View accessible role="img" aria-label={description} onLayout={onLayout} style={{ height }}>
        {width > 0 && (
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            <ProfileAxes scales={scales} />
            <ProfileCurve profile={profile} scales={scales} />
            {highlights && <ProfileHighlights scales={scales} highlights={highlights} />}
            {summits && !scrubbedSample && <ProfileSummits profile={profile} scales={scales} summits={summits} />}
            {positionDistanceM !== null && (
              <ProfileCursor
                sample={findSampleAtDistance(profile, positionDistanceM)}
                scales={scales}
                color={OVERLAY_COLORS.position}
              />
            )}
            {scrubbedSample && (
              <ProfileCursor sample={scrubbedSample} scales={scales} color={colors.onSurface} hasLabel />
            )}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  missing: { textAlign: "center", paddingVertical: SPACING.lg },
});
