import { expect, test } from "vitest";

import { decodeText, encodeText, textBlocks } from "@/lib/files/text";

test.each([
  ["plain", "a\né\n", "a\né\n"],
  ["a BOM and CRLF", "\uFEFFa\r\né\r\n", "a\né\n"],
  ["no final newline", "a\r\né", "a\né"],
  ["old Mac line endings", "a\ré", "a\né"],
  ["decomposed accents", "e\u0301", "e\u0301"],
  ["nothing", "", ""],
])("a file with %s reads cleanly and saves as it was", (_kind, saved, clean) => {
  const { text, format } = decodeText(Buffer.from(saved));
  expect(text).toBe(clean);
  expect(Buffer.from(encodeText(text, format))).toEqual(Buffer.from(saved));
});

test.each([
  ["Latin-1", Buffer.from("café", "latin1")],
  ["UTF-16", Buffer.from("\uFEFFputs 1", "utf16le")],
  ["UTF-16 without a BOM", Buffer.from("puts 1", "utf16le")],
])("%s is refused, with the cause", (_encoding, bytes) => {
  expect(() => decodeText(bytes)).toThrow("not UTF-8");
});

test("blocks end where lines do, and never inside a character", () => {
  const lines = "a line of text\n\n".repeat(1000);
  expect(textBlocks(lines).length).toBeGreaterThan(5);
  expect(textBlocks(lines).join("\n")).toBe(lines);
  const oneLine = `x${"😀".repeat(3000)}`;
  expect(textBlocks(oneLine).join("")).toBe(oneLine);
  expect(textBlocks(oneLine).map((block) => block.isWellFormed())).toEqual([
    true,
    true,
    true,
    true,
  ]);
});
