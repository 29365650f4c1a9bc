import { expect, test } from "vitest";

import { blockMissingEnd, createEditorState } from "../src/index.ts";

test.each([
  ["def a\n  if x\n    1\n  if y\n    2\n  end\nend\n", { row: 1, keyword: "if" }],
  ["a = 1\nloop do\n  if a\n    2\n  end\n\nputs a\n", { row: 1, keyword: "do" }],
  ["class A\n\tdef a\n\t\t1\n\n\tdef b\n\tend\nend", { row: 1, keyword: "def" }],
  ["class A\n  def a\n    1\n    def b\n    end\n  end", { row: 1, keyword: "def" }],
  ["while a\n  b\n__END__\nend", { row: 0, keyword: "while" }],
  ["def a\n    if x\n  end\nend", null],
  ['def a\n  puts "b\nend', null],
  ["", null],
])("in %j the block without its end is %j", (code, expected) => {
  expect(blockMissingEnd(createEditorState(code).syntax)).toEqual(expected);
});
