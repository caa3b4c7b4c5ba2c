import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { SIZE } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";

import { ILLUSTRATION_CANVAS, ILLUSTRATIONS, type IllustrationName } from "./illustration-shapes";

interface Props {
  name: IllustrationName;
  width?: number;
}

export function Illustration({ name, width = SIZE.illustration }: Props): ReactElement {
  const { colors } = useAppTheme();
  const canvas = ILLUSTRATION_CANVAS;
  return (
    <Svg
      width={width}
      height={(width * canvas.height) / canvas.width}
      viewBox={`0 0 ${canvas.width} ${canvas.height}`}
      aria-hidden
    >
      {ILLUSTRATIONS[name].map(({ fill, stroke, ...shape }) => (
        <Path
          key={shape.d}
          {...shape}
          fill={fill ? colors[fill] : "none"}
          stroke={stroke && colors[stroke]}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
