import { expect, test } from "vitest";

import { selectionAdvice } from "../src/problems/index.ts";

const unknown = (name: string) =>
  `NameError: undefined local variable or method '${name}' for main`;
const ON_NIL = "NoMethodError: undefined method '+' for nil";

test.each([
  ["total = 1", "puts total", unknown("total"), "total"],
  ["low, high = 1, 2", "puts low", unknown("low"), "low"],
  ["cats.each do |cat|\nend", "puts cat", unknown("cat"), "cat"],
  ["def hi(name)\nend", "puts name", unknown("name"), "name"],
  ["def hi(name)\nend", "hi 1", "NoMethodError: undefined method 'hi' for main", "hi"],
  ["class Cat\nend", "Cat.new", "NameError: uninitialized constant Cat", "Cat"],
  ['require "json"', "JSON.parse a", "NameError: uninitialized constant JSON", "JSON"],
  ["@count = 0", "@count + 1", ON_NIL, "@count"],
])("beside %j, %j is told to select more", (rest, selected, failure, name) => {
  expect(selectionAdvice(failure, { selected, rest })).toContain(`${name} is defined outside`);
});

test.each([
  ["total = 1", "puts totl", unknown("totl")],
  ['# total = 1\nputs "total = 1"\na.total = 1\ntotal == 1', "puts total", unknown("total")],
  ["total = 1", "total = 2\ndef a = total\na", unknown("total")],
  ["@count = 0", "@count = nil\n@count + 1", ON_NIL],
  ["zero = 0", "1 / 0", "ZeroDivisionError: divided by 0"],
])("beside %j, %j keeps the usual advice", (rest, selected, failure) => {
  expect(selectionAdvice(failure, { selected, rest })).toBeUndefined();
});
