import { DARK_COLORS, GRADE_COLORS, LIGHT_COLORS, TONES } from "../colors";

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS = [
  ["onPrimary", "primary"],
  ["onPrimaryContainer", "primaryContainer"],
  ["onTertiary", "tertiary"],
  ["onError", "error"],
  ["onSurfaceVariant", "background"],
  ["placeholder", "surface"],
  ...Object.values(TONES).flatMap(({ accent, background }) => [
    [accent, background],
    [accent, "surface"],
    ["onSurfaceVariant", background],
  ]),
];

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(...colors) {
  const luminances = colors.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances) < MIN_TEXT_CONTRAST;
}

it.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("text meets WCAG AA contrast in the %s theme", (_name, palette) => {
  expect(TEXT_PAIRS.filter(([text, background]) => hasLowContrast(palette[text], palette[background]))).toEqual([]);
});

it("grade badges meet WCAG AA contrast", () => {
  expect(Object.values(GRADE_COLORS).filter(({ text, background }) => hasLowContrast(text, background))).toEqual([]);
});
