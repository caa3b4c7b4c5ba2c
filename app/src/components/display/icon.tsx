import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import type { ColorRole } from "@/constants/colors";
import { ICON_SIZE } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: ColorRole;
}

/** Decorative: screen readers skip it, so the control around it needs a label. */
export function Icon({ name, size = "lg", color = "onSurfaceVariant" }: Props): ReactElement {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons name={name} size={ICON_SIZE[size]} color={colors[color]} aria-hidden />;
}
