import { DARK_PALETTE, LIGHT_PALETTE } from "./palette";

function computeLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const BACKGROUNDS = ["background", "surface", "inputBackground"];
const TEXT_PAIRS = [
  ...[
    "text",
    "secondaryText",
    "primary",
    "error",
    "warning",
    "success",
  ].flatMap((foreground) =>
    BACKGROUNDS.map((background) => [foreground, background]),
  ),
  ["text", "backgroundShape"],
  ["secondaryText", "backgroundShape"],
  ["primary", "backgroundShape"],
  ["onPrimary", "primary"],
  ["onInverseSurface", "inverseSurface"],
  ["inversePrimary", "inverseSurface"],
  ["onError", "error"],
  ["onPrimaryContainer", "primaryContainer"],
  ["primary", "primaryContainer"],
  ["secondaryText", "primaryContainer"],
  ["warning", "warningContainer"],
  ["text", "warningContainer"],
  ["activeTab", "tabBar"],
  ["inactiveTab", "tabBar"],
  ["primary", "tabIndicator"],
  ["onGradient", "gradientStart"],
  ["onGradient", "gradientEnd"],
];

describe.each([
  ["light", LIGHT_PALETTE],
  ["dark", DARK_PALETTE],
])("%s palette", (_name, palette) => {
  it.each(TEXT_PAIRS)(
    "%s on %s meets WCAG AA for text",
    (foreground, background) => {
      expect(
        computeContrast(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(BACKGROUNDS)(
    "inputOutline on %s meets WCAG AA for controls",
    (background) => {
      expect(
        computeContrast(palette.inputOutline, palette[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
