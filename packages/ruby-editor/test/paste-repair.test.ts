import { expect, test } from "vitest";

import { applyEdit, offerRepair, repairPaste, selectionSpan, undo } from "../src/index.ts";
import { show, stateOf } from "./notation.ts";

test.each([
  ["puts “Hi”", 'puts "Hi"', "curlyQuotes"],
  ["puts ‘don’t’", "puts 'don’t'", "curlyQuotes"],
  ["puts “a ‘b’ # #{h[‘c’]}” # “d”", "puts \"a ‘b’ # #{h['c']}\" # “d”", "curlyQuotes"],
  ['f(“a", "b”c")', 'f("a", "b”c")', "curlyQuotes"],
  ["puts “one\ntwo”\nputs :“a”", 'puts "one\ntwo"\nputs :"a"', "curlyQuotes"],
  ['\u00a0\u00a0puts\u00a0"a\u00a0b"\u200b', '  puts "a\u00a0b"', "oddSpaces"],
  [
    "irb(main):001:0> 1 + 1\n=> 2\nirb(main):002> puts 3\n3\n=> nil\n",
    "1 + 1\nputs 3\n",
    "irbPrompts",
  ],
  [
    "irb(main):001* def a\nirb(main):002*   1\nirb(main):003> end\n=> :a",
    "def a\n  1\nend",
    "irbPrompts",
  ],
  ["$ irb\n>> def a\n  1\nend\n=> :a", "def a\n  1\nend", "irbPrompts"],
  ["3.4.1 :001 > a = 1\n => 1\n[2] pry(main)> a", "a = 1\na", "irbPrompts"],
  ["[1].sum\n=> 1", "[1].sum", "irbPrompts"],
  ["1 if a\n2   b\n3\n4 end", "if a\n  b\n\nend", "lineNumbers"],
  ["1. a\n2. b", "a\nb", "lineNumbers"],
  ["     1\tif a\n     2\t  b", "if a\n  b", "lineNumbers"],
  [" 9: if a\n10:   b", "if a\n  b", "lineNumbers"],
  ["9 if a\n10   b", "if a\n  b", "lineNumbers"],
  ["9  if a\n10   b", "if a\n  b", "lineNumbers"],
  ["if a\n2   b\n3 end", "if a\n  b\nend", "lineNumbers"],
  ["1\n2\na\nb", "a\nb", "lineNumbers"],
  [
    "1 >> puts\u00a0“a”\r\n2 a\r\n3 => nil",
    'puts "a"',
    "lineNumbers irbPrompts curlyQuotes oddSpaces",
  ],
])("repairs %j", (pasted, text, problems) => {
  expect(repairPaste(pasted)).toEqual({ text, problems: problems.split(" ") });
});

test.each([
  "puts 1+1",
  'puts "“quoted” it’s" # ‘so’\u00a0',
  "puts <<~A\n  “a”\n  irb(main):001> 1\n  => 1\nA",
  "1 + 1\n2 * 3",
  '1 => "one",\n2 => "two"',
  "1.upto(3)\n2.times",
  "1\n2\n3",
  "5 if a\n9 if b",
  "a # => 1",
  "irb*2",
  "",
])("leaves %j alone", (text) => expect(repairPaste(text)).toBeNull());

const offer = (marked: string) => {
  const state = stateOf(marked);
  return { state, repair: offerRepair(state, selectionSpan(state.selection)) };
};

test("the fix is one undo step and touches only the paste", () => {
  const { state, repair } = offer("a\u00a0\n⟦>> puts “b”\nb⟧\nc");
  const fixed = applyEdit(state, repair!.edit);
  expect(show(fixed)).toBe('a\u00a0\nputs "b"‸\nc');
  expect(show(undo(fixed))).toBe(show(state));
});

test.each(['puts "⟦“a”⟧"', "# ⟦“a”⟧", "<<~A\n⟦1 a\n2 b⟧\nA"])("offers nothing for %j", (marked) => {
  expect(offer(marked).repair).toBeNull();
});
