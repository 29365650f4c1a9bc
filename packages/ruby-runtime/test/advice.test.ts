import { expect, test } from "vitest";

import { fileAdvice } from "../sandbox/worker/file-advice.ts";
import { helpFor } from "../sandbox/worker/help.ts";

const FOLDERS: Record<string, string[]> = { "": ["data", "a.txt"], "data/": ["Scores.csv"] };
const errorOf = (name: string, message: string, source = "") => ({
  name,
  message,
  source,
  report: "",
  places: [],
});

test.each([
  ["ZeroDivisionError", "no pizza for nobody"],
  ["FrozenError", "can't modify frozen Point: #<data Point x=1>"],
  ["TypeError", "no implicit conversion of Symbol into Integer"],
  ["RuntimeError", "undefined method 'a' for nil"],
])("%s: %s gets no advice", (name, message) => {
  expect(helpFor(errorOf(name, message))).toBeUndefined();
});

test("a + is blamed only if it was written", () => {
  const error = errorOf("TypeError", "String can't be coerced into Integer", "prices.sum");
  expect(helpFor({ ...error, raisedIn: "Integer#+" })).toContain("where a number is needed");
});

test("gets is blamed only for a call made on it", () => {
  const message = "undefined method 'upcase' for nil";
  expect(helpFor(errorOf("NoMethodError", message, "gets.upcase"))).toContain("gets returned");
  expect(helpFor(errorOf("NoMethodError", message, "gets.split[3].upcase"))).not.toContain("gets");
});

test.each([
  ["dta/Scores.csv", "Did you mean data?"],
  ["data/scroes.csv", "Did you mean Scores.csv?"],
  ["data/scores", "Did you mean Scores.csv?"],
  ["a.text", "Did you mean a.txt?"],
  ["(a.tx, b.txt)", "Did you mean a.txt?"],
  ["a.txt\n", "remove it with chomp"],
  ["saves/a.txt", "No folder is called saves"],
  ["b.txt", "Nothing is at that path"],
])("a missing %j: %s", (path, advice) => {
  const error = errorOf("Errno::ENOENT", `No such file or directory @ rb_sysopen - ${path}`);
  expect(fileAdvice(error, (folder) => FOLDERS[folder] ?? [])).toContain(advice);
});
