import type { ReactElement, ReactNode } from "react";
import type { TextProps } from "react-native";
import { Text as PaperText } from "react-native-paper";

import type { ColorRole } from "@/constants/colors";
import { TEXT_VARIANTS, type TextVariant } from "@/constants/typography";
import { useAppTheme } from "@/hooks/app/useAppTheme";

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  children: ReactNode;
}

const MUTED_VARIANTS: TextVariant[] = ["secondary", "unit", "caption", "label"];

export function Text({ variant = "body", color, style, ...textProps }: Props): ReactElement {
  const { colors } = useAppTheme();
  const defaultColor = MUTED_VARIANTS.includes(variant) ? "onSurfaceVariant" : "onSurface";
  return <PaperText {...textProps} style={[TEXT_VARIANTS[variant], { color: colors[color ?? defaultColor] }, style]} />;
}
