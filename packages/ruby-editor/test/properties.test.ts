import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  canRedo,
  canUndo,
  createEditorState,
  findMatches,
  highlight,
  matchingPair,
  redo,
  repairPaste,
  replaceRange,
  select,
  TextDocument,
  tokenize,
  undo,
  type EditorState,
} from "../src/index.ts";
import { commandKeys, press } from "./notation.ts";

const settings = { seed: 3, numRuns: 150 };

const fragment = fc.constantFrom(
  ...`def end if else case when do class x Y 1 <<~A A %w[ %r{ #{ =begin =end __END__ :a a: ?a -> “ ’ 😀 é`.split(
    " ",
  ),
  ..."\"'`()[]{}|/\\#.,;=?%<&@$:\t\u00a0    \n\n\n\n\n\n",
);
const code = (maxLength: number) =>
  fc.array(fragment, { maxLength, size: "max" }).map((parts) => parts.join(""));

/** Long enough for several chunks of lines, with plain code between the random parts. */
const file = fc
  .array(fc.tuple(code(12), fc.nat(60)), { maxLength: 5 })
  .map((parts) =>
    parts.map(([text, count]) => text + "\nif a\n  b 'c'\nend".repeat(count)).join("\n"),
  );

type Action = (state: EditorState) => EditorState;
const place = (state: EditorState, seed: number) => seed % (state.document.length + 1);
const action: fc.Arbitrary<Action> = fc.oneof(
  code(4).map(
    (keys): Action =>
      (state) =>
        press(state, keys),
  ),
  fc.constantFrom(...Object.values(commandKeys)),
  fc.tuple(fc.nat(), fc.oneof(fc.constant(0), fc.nat(2000))).map(
    ([at, length]): Action =>
      (state) =>
        select(state, place(state, at), place(state, at) + length),
  ),
  fc.tuple(fc.nat(), fc.nat(1500), fc.oneof(code(6), file)).map(
    ([at, length, text]): Action =>
      (state) =>
        replaceRange(state, { from: place(state, at), to: place(state, at) + length }, text),
  ),
);
const actions = fc.array(action, { maxLength: 20, size: "max" });

test("a document edits like a string", async () => {
  await fc.assert(
    fc.property(file, fc.array(fc.tuple(fc.nat(), fc.nat(3000), file)), (start, edits) => {
      let text = start;
      let document = TextDocument.from(start);
      for (const [at, length, insert] of edits) {
        const from = at % (text.length + 1);
        const to = Math.min(from + length, text.length);
        expect(document.slice(from, to)).toBe(text.slice(from, to));
        expect(document.positionAt(to).row).toBe(text.slice(0, to).split("\n").length - 1);
        expect(document.offsetAt(document.positionAt(to))).toBe(to);
        document = document.replace({ from, to, insert });
        text = text.slice(0, from) + insert + text.slice(to);
      }
      expect([document.toString(), document.length]).toEqual([text, text.length]);
    }),
    settings,
  );
});

test("incremental tokens equal a fresh pass, in old states as well as the newest", async () => {
  await fc.assert(
    fc.property(file, actions, fc.nat(), (text, steps, peek) => {
      const states = [createEditorState(text)];
      for (const step of steps) {
        const { syntax, document } = states.at(-1)!;
        syntax.line((peek + states.length * 97) % document.lineCount);
        states.push(step(states.at(-1)!));
      }
      for (const { syntax, document } of [states.at(-1)!, states[states.length >> 1]]) {
        const lines = document.lines().map((_, row) => syntax.line(row));
        const digest = (all: typeof lines) =>
          all.map(({ tokens, end }) =>
            JSON.stringify([tokens, { ...end, frame: { ...end.frame, parent: null } }]),
          );
        expect(digest(lines)).toEqual(digest(tokenize(document.toString())));
      }
    }),
    settings,
  );
});

test("undoing everything restores the text, and redoing it the edits", async () => {
  await fc.assert(
    fc.property(file, actions, fc.boolean(), (text, steps, autoEnd) => {
      let state = steps.reduce((next, step) => step(next), createEditorState(text, { autoEnd }));
      while (canRedo(state)) state = redo(state);
      const edited = state.document.toString();
      while (canUndo(state)) state = undo(state);
      expect(state.document.toString()).toBe(text);
      while (canRedo(state)) state = redo(state);
      expect(state.document.toString()).toBe(edited);
    }),
    settings,
  );
});

test("tokens are in order and cover all but white space", async () => {
  await fc.assert(
    fc.property(fc.oneof(code(60), fc.string({ unit: "binary" })), (text) => {
      for (const line of tokenize(text)) {
        let at = 0;
        for (const { from, to } of line.tokens) {
          expect(at <= from && from < to && to <= line.text.length).toBe(true);
          expect(line.text.slice(at, from)).not.toMatch(/[!-\uffff]/);
          at = to;
        }
        expect(line.text.slice(at)).not.toMatch(/[!-\uffff]/);
      }
      const spelled = highlight(text).map((runs) => runs.map((run) => run.text).join(""));
      expect(spelled.join("\n")).toBe(text);
    }),
    { ...settings, numRuns: 1000 },
  );
});

test("toggling comments twice, or shifting right and left, restores the text", async () => {
  const line = fc.constantFrom("", " ", "a", "  b", "\tc", "# d", "#   e", "    # f", "#", "#g");
  await fc.assert(
    fc.property(fc.array(line), fc.nat(), fc.nat(), (lines, anchor, head) => {
      const start = createEditorState(lines.join("\n"));
      const state = select(start, place(start, anchor), place(start, head));
      for (const keys of ["⌗⌗", "⇥⇤"]) {
        expect(press(state, keys).document.toString()).toBe(lines.join("\n"));
      }
    }),
    { ...settings, numRuns: 1000 },
  );
});

describe("after an edit in a long file", () => {
  const before = createEditorState("def a\n  b 'c'\nend\n".repeat(2000));
  const lines = (state: EditorState) =>
    state.document.lines().map((_, row) => state.syntax.line(row));
  const old = lines(before);
  const edited = (keys: string) =>
    lines(press(select(before, before.document.lineEnd(3001)), keys));

  test("only the lines that changed are read again", () => {
    const known = new Set(old);
    expect(edited("\nd").filter((line) => !known.has(line))).toHaveLength(1);
  });

  test("lines keep their tokens even when the nesting around them changes", () => {
    const known = new Set(old.map(({ tokens }) => tokens));
    expect(edited("\nif d").filter(({ tokens }) => !known.has(tokens))).toHaveLength(1);
  });
});

// Quadratic work on these would run far past the test's time limit.
test.each(
  [
    ...[
      "a",
      " ",
      "(",
      "a /b ",
      '"#{',
      "<<A,",
      '<<"',
      "?\\c",
      "%w[",
      "“",
      "1.",
      "a ? ",
      "|",
      "é",
    ].map((unit) => unit.repeat(100_000 / unit.length)),
    "[\n".repeat(5000),
    `${"(\n".repeat(5000)}${"end\n".repeat(5000)}`,
  ].map((text) => [text.slice(0, 8), text]),
)("copes with a long run of %j", (_, text) => {
  const state = press(select(createEditorState(text), text.length), '("\n⌫←↑⌗⇥↶');
  matchingPair(state.syntax, 1);
  repairPaste(text);
  findMatches(state.document, "a");
  expect(
    highlight(text)
      .flat()
      .map((run) => run.text)
      .join(""),
  ).toBe(text.replaceAll("\n", ""));
});
