import * as fc from "fast-check";
import { expect, test } from "vitest";

import { countTaps, tapsOnBareKeyboard } from "../../bench/taps/count-taps.ts";
import * as typist from "../../bench/typist.ts";
import { acceptSuggestion, complete, finish } from "../../src/completion/index.ts";
import {
  createEditorState,
  pairNames,
  redo,
  select,
  typeText,
  undo,
  type EditorOptions,
  type EditorState,
} from "../../src/index.ts";
import { partTowards } from "../../src/keys/index.ts";
import { commandKeys, press, show } from "../notation.ts";
import { sessionIn } from "./chip-bar.ts";

const PROGRAM = `require "json"
class Shelf
  attr_reader :books
  def initialize(books, limit:)
    @books = books
    @limit =  limit
  end
  def report(end_time)
    end_time = ((end_time + 1) * 2).to_s
    @books.each do |book|
      case book[:kind]
      when :novel
        puts "#{book[:title]} | "
      else
        puts
      end
    end
    @books.map { |book| book.fetch(:title) }.include?((1..2).to_a)
  end
end
name = gets.chomp
puts  "Hi #{name}!" if name != ''`;

const mostlyOn = fc.nat(3).map((value) => value > 0);
const options: fc.Arbitrary<Partial<EditorOptions>> = fc.record({
  autoEnd: fc.boolean(),
  closePairs: mostlyOn,
  predictSymbols: mostlyOn,
  pairs: fc.record(Object.fromEntries(pairNames.map((name) => [name, mostlyOn]))) as fc.Arbitrary<
    EditorOptions["pairs"]
  >,
});

const unindented = (text: string) => text.replace(/^ +/gm, "");
const written = ({ document, selection }: EditorState) =>
  unindented(document.slice(0, selection.head));

test("a program comes out as written, whichever chips help to type it", async () => {
  const keys = unindented(PROGRAM);
  await fc.assert(
    fc.property(options, fc.array(fc.nat(5), { minLength: 41, maxLength: 41 }), (chosen, picks) => {
      const session = sessionIn();
      let state = createEditorState("", chosen);
      for (let step = 0; written(state) !== keys; step++) {
        const done = written(state).length;
        const chip = finish(complete(state, session)).suggestions[picks[step % picks.length]];
        const tapped = chip ? acceptSuggestion(state, chip) : state;
        const helps = written(tapped).length > done && keys.startsWith(written(tapped));
        state = helps ? tapped : typeText(state, keys[done]);
        expect(keys.startsWith(written(state)) && step < 2 * keys.length, show(state)).toBe(true);
      }
      expect(state.document.toString()).toBe(PROGRAM);
    }),
    { seed: 7, numRuns: 10, endOnFailure: true },
  );
}, 60_000);

const fragment = fc.constantFrom(
  ...'def end if class A do |x| a b = . :: , ( ) [ ] { } " #{ @a :a &: new each Struct.new < self 1 -> & ; pu'.split(
    " ",
  ),
  ..."    \n\n",
);
const code = fc.array(fragment, { maxLength: 30, size: "max" }).map((parts) => parts.join(""));
/** Keys to press, or the place of a chip to tap. */
const step = fc.oneof(
  fragment,
  fc.constantFrom(...typist.keys, ...Object.keys(commandKeys)),
  fc.nat(8),
);

test("in any code, a chip writes what its label shows, and one Undo takes it back", async () => {
  await fc.assert(
    fc.property(
      options,
      code,
      fc.nat(),
      fc.array(step, { minLength: 8 }),
      (chosen, text, caret, steps) => {
        const session = sessionIn();
        let state = select(createEditorState(text, chosen), caret % (text.length + 1));
        for (const each of steps) {
          const { suggestions } = finish(complete(state, session));
          const chip =
            typeof each === "number" ? suggestions[each % suggestions.length] : undefined;
          if (typeof each === "string") state = press(state, each);
          if (!chip) continue;
          const accepted = acceptSuggestion(state, chip);
          expect(chip.label.replace("↵", "")).toContain(chip.keys.trim());
          expect(written(accepted).trimEnd().endsWith(chip.keys.trim())).toBe(true);
          expect(show(undo(accepted))).toBe(show(state));
          expect(show(redo(undo(accepted)))).toBe(show(accepted));
          state = accepted;
        }
      },
    ),
    { seed: 5, numRuns: 400 },
  );
}, 60_000);

test("every ASCII symbol and digit has exactly one place on the keys", () => {
  const printable = Array.from({ length: 94 }, (_, index) => String.fromCharCode(33 + index));
  expect([...typist.keys].sort()).toEqual(printable.filter((each) => !/[a-z]/i.test(each)));
});

test("a flick chooses its corner, and a slip of the finger the middle", () => {
  const moves = [
    [-20, -15],
    [30, -4],
    [-9, 9],
    [5, 40],
    [6, -6],
  ];
  expect(moves.map(([dx, dy]) => partTowards(dx, dy))).toEqual([
    "topLeft",
    "topRight",
    "bottomLeft",
    "bottomRight",
    "middle",
  ]);
});

test("the tap score's typist needs under half the taps of a bare keyboard", () => {
  const program = { path: "shelf.rb", text: unindented(PROGRAM), project: {} };
  expect(tapsOnBareKeyboard({ ...program, text: "A = [b]" })).toBe(15);
  expect(countTaps(typist, program)).toBeLessThan(tapsOnBareKeyboard(program) / 2);
});
