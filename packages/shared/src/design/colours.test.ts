import { describe, expect, test } from "bun:test";
import { type ColourName, palettes } from "./colours";

function luminance(hex: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((start) => {
    const channel = Number.parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first: string, second: string) {
  const both = [luminance(first), luminance(second)];
  return (Math.max(...both) + 0.05) / (Math.min(...both) + 0.05);
}

const grounds: ColourName[] = ["page", "card", "tile"];
const tints: ColourName[] = ["selected", "dangerFill", "pinnedFill"];

const textOn: [ColourName, ColourName[]][] = [
  ["textStrong", [...grounds, ...tints, "avatarFill"]],
  ["textBody", [...grounds, ...tints, "avatarFill"]],
  ["textMuted", [...grounds, ...tints]],
  ["blueText", [...grounds, ...tints]],
  ["greenText", grounds],
  ["dangerText", [...grounds, ...tints]],
  ["pinnedText", ["page", "card", "pinnedFill"]],
  ["headerText", ["header", "headerSelected"]],
  ["onFill", ["blueFill", "greenFill", "emergencyFill"]],
  ["warningText", ["warningFill"]],
];

test("black on white has the contrast that WCAG defines", () => {
  expect(contrast("#000000", "#ffffff")).toBeCloseTo(21);
});

describe.each(Object.entries(palettes))("the %s palette", (_scheme, colours) => {
  const pairs = textOn.flatMap(([text, fills]) => fills.map((fill) => [text, fill] as const));

  test.each(pairs)("%s on %s meets WCAG AA", (text, fill) => {
    expect(contrast(colours[text], colours[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test("a field's edge stands out from the page and from the field", () => {
    expect(contrast(colours.fieldEdge, colours.page)).toBeGreaterThanOrEqual(3);
    expect(contrast(colours.fieldEdge, colours.card)).toBeGreaterThanOrEqual(3);
  });
});
