import type { Grade } from "@/types/api";

export const LIGHT_COLORS = {
  primary: "#144A5D",
  onPrimary: "#FFFFFF",
  primaryContainer: "#C4E2EA",
  onPrimaryContainer: "#0A2C38",
  secondary: "#6C6054",
  onSecondary: "#FFFFFF",
  secondaryContainer: "#E8DED2",
  onSecondaryContainer: "#2B2219",
  tertiary: "#B4501C",
  onTertiary: "#FFFFFF",
  tertiaryContainer: "#FDF0E7",
  onTertiaryContainer: "#4A1C04",
  background: "#EEF2F2",
  onBackground: "#161C1E",
  surface: "#FCFEFE",
  onSurface: "#161C1E",
  surfaceVariant: "#E1E8E9",
  onSurfaceVariant: "#3C4648",
  outline: "#6F7B7E",
  outlineVariant: "#D5DDDE",
  inverseSurface: "#232B2D",
  inverseOnSurface: "#EEF2F2",
  error: "#B3261E",
  onError: "#FFFFFF",
  errorContainer: "#FBE4E1",
  onErrorContainer: "#410E0B",
  warning: "#805400",
  warningContainer: "#FCF0D2",
  success: "#22683C",
  successContainer: "#DFF0E3",
  infoContainer: "#DDEDF1",
  placeholder: "#5F6B6E",
  mountain: "#2B6A80",
  snow: "#FFFFFF",
  backdrop: "rgba(10, 14, 21, 0.45)",
};

export type Palette = typeof LIGHT_COLORS;
export type ColorRole = keyof Palette;

export const DARK_COLORS: Palette = {
  primary: "#93BCEC",
  onPrimary: "#08203F",
  primaryContainer: "#14386E",
  onPrimaryContainer: "#D6E5FA",
  secondary: "#BAC6E0",
  onSecondary: "#1B2740",
  secondaryContainer: "#3A4866",
  onSecondaryContainer: "#E0E6F2",
  tertiary: "#F8D680",
  onTertiary: "#352800",
  tertiaryContainer: "#3A3016",
  onTertiaryContainer: "#FCEBC0",
  background: "#0A0E15",
  onBackground: "#E0E6F2",
  surface: "#121721",
  onSurface: "#E0E6F2",
  surfaceVariant: "#202838",
  onSurfaceVariant: "#C4CCDE",
  outline: "#8590A6",
  outlineVariant: "#2A3345",
  inverseSurface: "#E0E6F2",
  inverseOnSurface: "#121721",
  error: "#FFB4AB",
  onError: "#5A0D08",
  errorContainer: "#3F1A19",
  onErrorContainer: "#FFDAD6",
  warning: "#F5C563",
  warningContainer: "#33290F",
  success: "#8FD6A4",
  successContainer: "#14301F",
  infoContainer: "#15243C",
  placeholder: "#949FB5",
  mountain: "#4877B4",
  snow: "#E0E6F2",
  backdrop: "rgba(0, 0, 0, 0.6)",
};

export type Tone = "neutral" | "info" | "highlight" | "success" | "warning" | "danger";

/** The colour pairs of notices, badges and icon tiles. */
export const TONES: Record<Tone, { accent: ColorRole; background: ColorRole }> = {
  neutral: { accent: "onSurfaceVariant", background: "surfaceVariant" },
  info: { accent: "primary", background: "infoContainer" },
  highlight: { accent: "tertiary", background: "tertiaryContainer" },
  success: { accent: "success", background: "successContainer" },
  warning: { accent: "warning", background: "warningContainer" },
  danger: { accent: "error", background: "errorContainer" },
};

const HIKING_TRAIL = { background: "#F2C200", text: "#161C1E" };
const MOUNTAIN_TRAIL = { background: "#C62828", text: "#FFFFFF" };
const ALPINE_TRAIL = { background: "#1565C0", text: "#FFFFFF" };

/** The colours of Swiss trail signs. */
export const GRADE_COLORS: Record<Grade, { background: string; text: string }> = {
  T1: HIKING_TRAIL,
  T2: MOUNTAIN_TRAIL,
  T3: MOUNTAIN_TRAIL,
  T4: ALPINE_TRAIL,
  T5: ALPINE_TRAIL,
  T6: ALPINE_TRAIL,
};

/** The elevation profile's colour by absolute gradient (rise over run); values in between are interpolated. */
export const GRADIENT_COLORS = [
  { gradient: 0.02, color: "#3E9C7A" },
  { gradient: 0.12, color: "#E2B93B" },
  { gradient: 0.24, color: "#E67E2E" },
  { gradient: 0.4, color: "#C62828" },
];

/** What is drawn over the map, which stays light in both themes. */
export const OVERLAY_COLORS = {
  route: LIGHT_COLORS.primary,
  challenge: "#C62828",
  track: "#C45C26",
  start: "#22683C",
  position: "#1A73E8",
  stalePosition: "#80868B",
  summit: LIGHT_COLORS.tertiary,
  casing: "#FFFFFF",
  text: LIGHT_COLORS.onSurface,
  textBackground: "rgba(252, 254, 254, 0.8)",
};
