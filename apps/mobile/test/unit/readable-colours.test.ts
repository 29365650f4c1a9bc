import { expect, test } from "vitest";

import { contrast } from "@/lib/appearance/colour";
import { restyle } from "@/lib/console/ansi";
import { readableColours } from "@/lib/console/readable-colours";

const DEFAULTS = { color: "#F2F2F2", backgroundColor: "#0D0F13" };

const coloursOf = (codes: number[], text = "x") => ({
  ...DEFAULTS,
  ...readableColours(text, restyle({}, codes), DEFAULTS),
});
const eightFrom = (first: number) => Array.from({ length: 8 }, (_, index) => first + index);

test("text can be read on every background, also when inverted", () => {
  const inks = [39, ...eightFrom(30), ...eightFrom(90)];
  const grounds = [[49], ...Array.from({ length: 256 }, (_, index) => [48, 5, index])];
  const unreadable = inks
    .flatMap((ink) => grounds.map((ground) => [ink, ...ground]))
    .flatMap((codes) => [codes, [...codes, 7]])
    .filter((codes) => {
      const { color, backgroundColor } = coloursOf(codes);
      return contrast(color, backgroundColor) < 4.5;
    });
  expect(unreadable).toEqual([]);
});

test("black and white pieces keep their colours on both kinds of square", () => {
  for (const square of [47, 100]) {
    expect(coloursOf([square, 30], "♟").color).toBe("#000000");
    expect(coloursOf([square, 97], "♟").color).toBe("#FFFFFF");
  }
});

test("blocks that are used as pixels keep their exact colours", () => {
  expect(coloursOf([38, 2, 1, 2, 3, 48, 2, 4, 5, 6], "▀▀")).toEqual({
    color: "#010203",
    backgroundColor: "#040506",
  });
});
