/** The values of `text-font` for which the app ships glyphs. Every layer with text must set one. */
export const MAP_FONTS = {
  regular: ["Inter_500Medium"],
  bold: ["Inter_700Bold"],
  italic: ["Inter_500Medium_Italic"],
};
