export const RADIUS = 5;
export const RADIUS_ROUND = 999;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

/** Around the scrolling content or list of a screen. */
export const SCREEN_PADDING = { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.xl };

export const ICON_SIZE = { sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const SIZE = {
  border: 1,
  frame: 2,
  stripe: 4,
  progressBar: 6,
  badge: 24,
  sheetHandle: 36,
  iconTile: 36,
  chip: 36,
  touchTarget: 48,
  largeButton: 56,
  scaleBar: 56,
  header: 56,
  row: 56,
  tabBar: 58,
  thumbnail: 76,
  smallIllustration: 96,
  textArea: 112,
  compactChart: 120,
  chart: 150,
  compactMap: 220,
  noticeText: 170,
  illustration: 220,
  mapHeader: 260,
  dialog: 400,
} as const;

export const ANIMATION_DURATION_MS = 220;

export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;

/** Only what floats over the map has a shadow. */
export const FLOATING_SHADOW = "0 2px 8px rgba(10, 14, 21, 0.24)";
