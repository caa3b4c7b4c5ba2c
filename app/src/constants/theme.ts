import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { DARK_COLORS, LIGHT_COLORS, type Palette } from "./colors";
import { RADIUS } from "./dimensions";
import { FONT } from "./typography";

export type AppTheme = MD3Theme & { colors: Palette };

// Each Inter weight is its own font family, so the numeric weight stays normal.
const fonts = configureFonts({ config: { fontFamily: FONT.regular, fontWeight: "400", letterSpacing: 0 } });

function createTheme(base: MD3Theme, palette: Palette): AppTheme {
  return { ...base, fonts, roundness: RADIUS, colors: { ...base.colors, ...palette } };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);
