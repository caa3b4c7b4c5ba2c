import { scaleLinear } from "d3-scale";
import { area } from "d3-shape";
import { memo, useId, type ReactElement } from "react";
import { Defs, G, LinearGradient, Path, Stop } from "react-native-svg";

import { GRADIENT_COLORS } from "@/constants/colors";
import type { Profile, ProfileSample } from "@/utils/track/profile";

import type { ProfileScales } from "./profile-scales";

interface Props {
  profile: Profile;
  scales: ProfileScales;
}

const FILL_OPACITY = 0.3;
const STROKE_WIDTH = 2.5;
const SAMPLES_PER_COLOR_STOP = 3;

const getGradientColor = scaleLinear(
  GRADIENT_COLORS.map(({ gradient }) => gradient),
  GRADIENT_COLORS.map(({ color }) => color),
).clamp(true);

export const ProfileCurve = memo(function ProfileCurve({ profile, scales: { x, y } }: Props): ReactElement {
  const gradientId = `gradient-${useId().replace(/\W/g, "")}`;
  const [left, right] = x.range();
  const createAreaPath = area<ProfileSample>(
    (sample) => x(sample.distanceM),
    y.range()[0],
    (sample) => y(sample.eleM),
  );
  const createLinePath = createAreaPath.lineY1();
  const stopSamples = profile.sections.flat().filter((_, index) => index % SAMPLES_PER_COLOR_STOP === 0);

  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={left} x2={right} y1={0} y2={0}>
          {stopSamples.map((sample, index) => (
            <Stop
              key={index}
              offset={sample.distanceM / profile.distanceM}
              stopColor={getGradientColor(Math.abs(sample.gradient))}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Path
        d={profile.sections.map((section) => createAreaPath(section)).join("")}
        fill={`url(#${gradientId})`}
        fillOpacity={FILL_OPACITY}
      />
      <Path
        d={profile.sections.map((section) => createLinePath(section)).join("")}
        fill="none"
        stroke={`url(#${gradientId})`}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
});
