import type { ImageRequireSource } from "react-native";

export const MAP_ICONS: Record<string, ImageRequireSource> = {};
