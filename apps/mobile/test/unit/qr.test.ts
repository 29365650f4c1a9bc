import { execFileSync } from "node:child_process";

import { expect, test } from "vitest";

import { qrPng } from "@/lib/share/qr";

const scanWithZbar = (png: Uint8Array) =>
  execFileSync("zbarimg", ["--quiet", "--raw", "--oneshot", "--nodbus", "png:-"], {
    input: png,
    encoding: "utf8",
  });

// Like a phone's camera, zbar guesses the encoding. jsQR does not.
test.each([
  'puts "café"',
  'puts "Grüße, señor"\n',
  "puts '£5 ± 1°'",
  "# 日本語\nputs '中文'",
  'puts "привет"',
  "p %w[😀 👩‍👩‍👧]",
  String.raw`puts "a\n" =~ /\d/`,
  "é".repeat(1000),
])("zbar reads code %# as the same text", (text) => {
  expect(scanWithZbar(qrPng(text))).toBe(text);
});
