import * as fc from "fast-check";
import { expect, test } from "vitest";

import { OutputLog } from "@/lib/console/output-log";
import { BLOCK_ROWS, Transcript } from "@/lib/console/transcript";

function written(...chunks: string[]): Transcript {
  const transcript = new Transcript();
  for (const chunk of chunks) {
    transcript.write("out", chunk);
    transcript.output();
  }
  return transcript;
}

const drawn = (transcript: Transcript) =>
  transcript.output().blocks.map(({ spans }) => spans.map(({ text }) => text).join(""));

test.each([
  ["a carriage return overwrites", "10%\r100%\n", "100%\n"],
  ["a shorter overwrite leaves the tail", "abcdef\rXY", "XYcdef"],
  ["CRLF is one line break", "a\r\nb\r\n", "a\nb\n"],
  ["backspace steps back", "|\b/\b-", "-"],
  ["erase to the end of the line", "abcdef\rXY\x1b[K", "XY"],
  ["erase the line", "abc\x1b[2K\rd", "d"],
  ["clear and home", "old\nlines\x1b[2J\x1b[Hnew", "new"],
  ["home and clear", "old\nlines\x1b[H\x1b[2Jnew", "new"],
  ["home and erase below", "old\nlines\x1b[H\x1b[Jnew", "new"],
  ["reset", "old\x1bcnew", "new"],
  ["cursor up redraws a line", "one\ntwo\n\x1b[2A1\n", "1ne\ntwo\n"],
  ["cursor position", "\x1b[2;3Hx", "\n  x"],
  ["the bell and a hidden cursor show nothing", "\x07\x1b[?25la\tb", "a\tb"],
])("%s", (_name, output, shown) => {
  expect(written(output).text()).toBe(shown);
  expect(written(...output).text()).toBe(shown);
});

test("colours end at a reset, and each stream keeps its own", () => {
  const transcript = written("\x1b[1;31mred\x1b[0m plain \x1b[38;5;196;48;2;1;2;3mcube");
  transcript.write("err", "warning");
  expect(
    transcript.output().blocks[0].spans.map(({ text, look }) => [text, look.stream, look.pen]),
  ).toEqual([
    ["red", "out", { bold: true, colour: "#FF8A8A" }],
    [" plain ", "out", {}],
    ["cube", "out", { colour: "#ff0000", background: "#010203" }],
    ["warning", "err", {}],
  ]);
});

test("a megabyte on one line is drawn in bounded blocks and copied whole", () => {
  const line = "a😀".repeat(200_000);
  const transcript = written(line);
  const blocks = drawn(transcript);
  expect(Math.max(...blocks.map((block) => block.length))).toBeLessThan(13_000);
  expect(blocks.every((block) => block.isWellFormed())).toBe(true);
  expect(transcript.text()).toBe(line);
});

test("new output leaves the full blocks above it as they were", () => {
  const transcript = written("x\n".repeat(BLOCK_ROWS * 2 + 1));
  const before = transcript.output().blocks;
  transcript.write("out", "y\n");
  const after = transcript.output().blocks;
  expect(after.map((block, index) => block === before[index])).toEqual([true, true, false]);
});

test("what is drawn does not depend on how the output was cut into chunks", async () => {
  const piece = fc.constantFrom(
    ..."ab \n \r \b \x1b[31m \x1b[2J \x1b[H \x1b[J \x1b[K \x1b[1K \x1b[40A \x1b[3B".split(" "),
    "x\n".repeat(BLOCK_ROWS - 1),
    "long".repeat(150),
  );
  await fc.assert(
    fc.property(fc.array(piece, { maxLength: 30, size: "max" }), (pieces) => {
      expect(drawn(written(...pieces))).toEqual(drawn(written(pieces.join(""))));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test("a recorded run's output at any step is what had been drawn by then", () => {
  const chunk = fc.constantFrom(
    "row\n".repeat(700),
    "50%\r",
    "\x1b[2J\x1b[H",
    "\x1b[31mred",
    "\x1b[2Aup",
  );
  fc.assert(
    fc.property(fc.array(chunk), fc.array(fc.nat()), (chunks, positions) => {
      const log = new OutputLog();
      for (const text of chunks) log.add("out", text);
      const all = chunks.join("");
      for (const position of positions) {
        const outputLength = position % (all.length + 1);
        const expected = written(all.slice(0, outputLength)).output().blocks;
        expect(log.outputAt({ outputLength, linesRead: 0 }).blocks).toEqual(expected);
      }
    }),
    { numRuns: 30 },
  );
});
