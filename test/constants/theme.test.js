import { AVATAR_COLORS, PALETTES, SKY_PALETTES, TONES } from "../../constants/theme";
import { calculateContrast, MIN_TEXT_CONTRAST } from "../support/contrast";

const MIN_GRAPHIC_CONTRAST = 3;

const TEXT_PAIRS = [
  ...["textPrimary", "textSecondary", "primary", "error", "warning", "success"].flatMap((text) =>
    ["background", "surface", "surfaceInset"].map((background) => [text, background]),
  ),
  ...Object.values(TONES).map(({ color, tint }) => [color, tint]),
  ["textPrimary", "primaryTint"],
  ["textSecondary", "primaryTint"],
  ["placeholder", "surface"],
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
