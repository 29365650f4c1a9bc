import { readFileSync } from "node:fs";

import * as fc from "fast-check";
import { expect, test } from "vitest";

import { backgroundSwatches, textSwatches } from "@/constants/appearance-swatches";
import { contrast, mix } from "@/lib/appearance/colour";
import {
  cssVariables,
  DEFAULT_BACKGROUND,
  DEFAULT_TEXT,
  paletteFor,
  SHOW_THROUGH,
} from "@/lib/appearance/palette";

const WELL = "#0d0f13";
const STATUS = ["blue", "green", "amber", "red"] as const;
const INKS = ["ink", "muted", ...STATUS] as const;

const colour = fc.oneof(
  fc.integer({ min: 0, max: 0xffffff }).map((value) => `#${value.toString(16).padStart(6, "0")}`),
  fc.constantFrom("#000000", "#ffffff", "#757575", "#767676", "#ff0000", "#0000ff", "#ffff00"),
);
const seeded = { seed: 8, numRuns: 1500 };

test("contrast is WCAG's", () => {
  expect(contrast("#000000", "#ffffff")).toBeCloseTo(21);
  expect(contrast("#767676", "#ffffff")).toBeCloseTo(4.54, 2);
});

test("the default colours give the tokens of global.css", () => {
  const css = readFileSync(new URL("../../src/global.css", import.meta.url), "utf8");
  const variables = cssVariables(paletteFor(DEFAULT_BACKGROUND, DEFAULT_TEXT));
  for (const [name, value] of Object.entries(variables))
    expect(css).toContain(`${name}: ${value};`);
});

test("all text keeps a contrast of 4.5, whatever the colours and the picture", async () => {
  const showThrough = fc.constantFrom(...Object.values(SHOW_THROUGH));
  await fc.assert(
    fc.property(colour, colour, colour, showThrough, (background, text, pixel, share) => {
      const palette = paletteFor(background, text, share);
      const { page, card, selected } = palette;
      const pairs = [
        ...INKS.flatMap((ink) =>
          [page, card, selected, mix(page, pixel, share)].map((ground) => [palette[ink], ground]),
        ),
        // Badges and the main button.
        ...STATUS.map((status) => [palette[status], mix(card, palette[status], 0.1)]),
        [palette["on-primary"], palette.primary],
      ];
      expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
    }),
    seeded,
  );
});

test("any text colour reads on the code well", async () => {
  await fc.assert(
    fc.property(colour, (text) => {
      const palette = paletteFor(DEFAULT_BACKGROUND, text);
      expect(INKS.filter((ink) => contrast(palette[ink], WELL) < 4.5)).toEqual([]);
    }),
    seeded,
  );
});

test("the offered colours are shown exactly", () => {
  for (const background of Object.values(backgroundSwatches)) {
    expect(paletteFor(background, DEFAULT_TEXT).page).toBe(background.toLowerCase());
  }
  for (const text of Object.values(textSwatches)) {
    expect(paletteFor(DEFAULT_BACKGROUND, text).ink).toBe(text.toLowerCase());
  }
});

test("text that would vanish keeps its hue and changes sides", () => {
  expect(paletteFor("#FFFFFF", "#FFFFFF").ink).toBe("#000000");
  expect(paletteFor("#000000", "#000000").ink).toBe("#ffffff");
  expect(paletteFor("#FFFFFF", "#B8DBFF").ink).toBe("#002347");
});
