import { expect, test } from "vitest";

import { decodeStart, decodeText, encodeText, textBlocks } from "@/lib/files/text";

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
  ["UTF-16 without a BOM", Buffer.from("puts 1", "utf16le")],
])("%s is refused, with the cause", (_encoding, bytes) => {
  expect(() => decodeText(bytes)).toThrow("not UTF-8");
});

const notepad = () => Buffer.from("\uFEFFcafé 😀\r\n", "utf16le");
const page = (charset: string, body: string) => `<meta charset="${charset}">${body}`;
const latin1Page = Buffer.from(page("iso-8859-1", "café"), "latin1");

test.each([
  ["UTF-16", "text", notepad(), "café 😀\n"],
  ["big-endian UTF-16", "text", notepad().swap16(), "café 😀\n"],
  ["UTF-16", "html", notepad(), "café 😀\n"],
  ["Latin-1", "html", latin1Page, page("iso-8859-1", "café")],
  [
    "Shift-JIS",
    "html",
    Buffer.from(page("Shift_JIS", "\x95\x5C"), "latin1"),
    page("Shift_JIS", "表"),
  ],
  ["UTF-8 called Latin-1", "html", Buffer.from(page("latin1", "é")), page("latin1", "é")],
] as const)("%s %s opens and saves whole", (_encoding, kind, bytes, clean) => {
  const { text, format } = decodeText(bytes, kind);
  expect(text).toBe(clean);
  expect(Buffer.from(encodeText(text, format))).toEqual(bytes);
});

test.each([page("iso-8859-1", "日本"), page("utf-8", "café"), "café"])(
  "a Latin-1 page that is edited to %s reads the same after a save",
  (edited) => {
    const saved = encodeText(edited, decodeText(latin1Page, "html").format);
    expect(decodeText(saved, "html").text).toBe(edited);
  },
);

test("a script in UTF-16 says that Ruby cannot read it", () => {
  expect(() => decodeText(notepad(), "ruby")).toThrow("UTF-16, which Ruby cannot read");
});

test("a file's start may end inside a character", () => {
  expect(decodeStart(Buffer.from("\uFEFFaé").subarray(0, -1))).toBe("a");
  expect(decodeStart(Buffer.from("MZ\0"))).toBeUndefined();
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
