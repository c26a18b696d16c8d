import { AVATAR_COLORS, PALETTES, SKY_PALETTES, TONES } from "../../constants/theme";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const TEXT_PAIRS = [
  ...["textPrimary", "textSecondary", "primary", "error", "warning", "success"].flatMap((text) =>
    ["background", "surface", "surfaceInset"].map((background) => [text, background]),
  ),
  ...Object.values(TONES).map(({ color, tint }) => [color, tint]),
  ["textPrimary", "primaryTint"],
  ["textSecondary", "primaryTint"],
  ["onPrimary", "primary"],
  ["onPrimary", "error"],
  ["onSurfaceInverse", "surfaceInverse"],
  ["onHeader", "header"],
  ["onHeader", "headerGradientEnd"],
  ["onHeader", "summaryButton"],
  ["onHeaderMuted", "header"],
  ["onHeaderMuted", "headerGradientEnd"],
];

const GRAPHIC_PAIRS = [
  ["inputBorder", "background"],
  ["inputBorder", "surface"],
  ["progressFill", "divider"],
  ["warningFill", "surface"],
  ["accent", "headerGradientEnd"],
];

/** WCAG 2 relative luminance of a #RRGGBB color. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => Number.parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))("the %s palette", (colorScheme, colors) => {
  test.each(TEXT_PAIRS)("%s text is readable on %s", (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(GRAPHIC_PAIRS)("%s graphics are visible on %s", (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  test("onHeader text is readable on the sky", () => {
    expect(calculateContrast(colors.onHeader, SKY_PALETTES[colorScheme].middle)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test.each(AVATAR_COLORS)("initials are readable on %s", (avatarColor) => {
  expect(calculateContrast(PALETTES.light.onHeader, avatarColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
