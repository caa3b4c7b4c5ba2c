import type { TextStyle } from "react-native";

export const FONT = { regular: "Inter_400Regular", medium: "Inter_500Medium", semiBold: "Inter_600SemiBold" } as const;

export const TEXT_VARIANTS = {
  hero: { fontFamily: FONT.semiBold, fontSize: 40, lineHeight: 46, letterSpacing: -1, fontVariant: ["tabular-nums"] },
  largeFigure: {
    fontFamily: FONT.semiBold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.6,
    fontVariant: ["tabular-nums"],
  },
  figure: {
    fontFamily: FONT.semiBold,
    fontSize: 19,
    lineHeight: 26,
    letterSpacing: -0.4,
    fontVariant: ["tabular-nums"],
  },
  title: { fontFamily: FONT.semiBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  section: { fontFamily: FONT.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT.medium, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: FONT.semiBold, fontSize: 13, lineHeight: 18 },
  unit: { fontFamily: FONT.medium, fontSize: 13, letterSpacing: 0 },
  caption: { fontFamily: FONT.medium, fontSize: 11, lineHeight: 14 },
  label: { fontFamily: FONT.medium, fontSize: 11, lineHeight: 16, letterSpacing: 0.5, textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Without a line height, which misplaces the text of an iOS input. The field's frame shows the focus. */
export const INPUT_TEXT: TextStyle = {
  fontFamily: FONT.regular,
  fontSize: TEXT_VARIANTS.body.fontSize,
  outlineStyle: "solid",
  outlineWidth: 0,
};
