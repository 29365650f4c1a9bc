import { describe, expect, test } from "vitest";

import { undo } from "../../src/index.ts";
import { gridMetrics, reveal } from "../../src/input/index.ts";
import { FakePhone } from "./fake-phone.ts";

describe.each(["ios", "android"] as const)("%s", (platform) => {
  const phone = (text?: string) => new FakePhone(platform, text);

  test.each<[string, (phone: FakePhone) => FakePhone, string]>([
    [
      "Return in mid-file",
      (p) => p.paste("def x\nend").settle().tap(5).type("\n"),
      "def x\n  ‸\nend",
    ],
    ["a typed curly quote", (p) => p.type("“a”"), '"a"‸'],
    ["a pasted curly quote", (p) => p.paste("p “a”"), "p “a”‸"],
    ["a smart dash", (p) => p.type("a-").rewrite(1, "—"), "a--‸"],
    ["a smart ellipsis", (p) => p.type("1..").rewrite(2, "…"), "1...‸"],
    ["a double space", (p) => p.type("a ").rewrite(1, ". "), "a  ‸"],
    ["a double space as a swap, then a key", (p) => p.type("a ").rewrite(1, ".").type(" "), "a  ‸"],
    ["a double space as Backspace, then text", (p) => p.type("a \b").rewrite(0, ". "), "a  ‸"],
    ["a deliberate period", (p) => p.type("a \b. "), "a. ‸"],
    ["a paste that is then replaced", (p) => p.paste("abc").rewrite(3, "abcd"), "abcd‸"],
    ["a word replaced by a quote", (p) => p.type("ab").rewrite(2, '"'), '"‸'],
    ["a word that comes whole", (p) => p.type("if a\n").rewrite(0, "else"), "if a\nelse‸"],
    ["a suggested word", (p) => p.type("if a\nel").rewrite(2, "elsif "), "if a\nelsif ‸"],
    ["a key over a selection", (p) => p.type("ab").tap(0, 2).settle().type("("), "(‸ab‸)"],
  ])("%s", (_name, act, expected) => expect(act(phone()).result()).toBe(expected));

  test.each([
    ["k", "か", "かn", "かな", "仮名"],
    ["ㅎ", "하", "한"],
    ["x", "xi", "xi'", "xi'a", "西安"],
  ])("composing from %s causes no write", (...steps) => {
    const typing = phone('p "‸"');
    steps.forEach((step, at) => typing.rewrite(steps[at - 1]?.length ?? 0, step).settle());
    expect(typing.result()).toBe(`p "${steps.at(-1)}‸"`);
    expect(typing.corrections).toBe(0);
  });

  test("an edit away from the caret is applied once, and can be undone", () => {
    const typing = phone("teh x‸");
    typing.field.edit({ from: 0, to: 3 }, "(the");
    expect(typing.result()).toBe("(the x‸");
    expect(typing.command(undo).result()).toBe("teh x‸");
  });

  test.each([true, false])("the caret follows each rewrite (value first: %s)", (mountsFirst) => {
    const typing = new FakePhone(platform, "a = 1\n‸\nb = 2", { mountsFirst });
    expect(
      [..."p(1)\n"].map((key) => typing.type(key).result().split("\n").slice(1, -1).join("⏎")),
    ).toEqual(["p‸", "p(‸)", "p(1‸)", "p(1)‸", "p(1)⏎‸"]);
  });

  test("the system's own undo is taken as an edit, which our undo takes back", () => {
    const typing = phone().type("puts(1");
    typing.field.edit({ from: 2, to: 7 }, "");
    expect(typing.result()).toBe("pu‸");
    expect(typing.command(undo).result()).toBe("puts(1‸)");
  });

  test("Select All in a slice takes the whole file", () => {
    const typing = phone(`${"x = 1\n".repeat(20_000)}‸`);
    expect(typing.field.text.length).toBeLessThan(1000);
    expect(typing.tap(0, Infinity).settle().field.text).toHaveLength(120_000);
    expect(typing.type("a").result()).toBe("a‸");
  });

  test("plain text has no Ruby rules", () => {
    expect(new FakePhone(platform, "‸", {}, "text").type("def (“\n").result()).toBe("def (“\n‸)");
  });
});

test.each([
  [["end"], "end‸"],
  [["end\n"], "end\n‸"],
  [["en"], "  en‸"],
  [["endi", "endin", "ending "], "  ending ‸"],
])("Android goes on composing %j after end has moved out", (words, expected) => {
  const typing = new FakePhone("android", "‸", { composes: true }).type("if a\nend");
  expect(typing.result()).toBe("if a\nend‸");
  for (const word of words) typing.rewrite(0, word).settle();
  expect(typing.result()).toBe(`if a\n${expected}`);
});

test.each([2, 2.625, 3])(
  "Android's rounding at density %d leaves the pitch as it is",
  (density) => {
    for (let fontSize = 10; fontSize <= 32; fontSize++) {
      const font = { fontSize, advance: fontSize * 0.6, pitch: fontSize * 1.3 };
      const { lineHeight, pitch } = gridMetrics(font, "android", density);
      expect(Math.ceil(Math.fround(lineHeight) * density)).toBeCloseTo(pitch * density, 6);
    }
  },
);

test.each([
  [150, 100],
  [290, 120],
  [90, 80],
  [1000, 910],
])("a caret at %d is shown from %d", (from, offset) => {
  expect(reveal({ offset: 100, size: 200 }, { from, to: from + 20 }, 10)).toBe(offset);
});
