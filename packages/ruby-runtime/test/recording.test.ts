import { describe, expect, test } from "vitest";

import { ENGINES } from "../node/index.ts";
import type { Recording } from "../src/index.ts";
import learner from "./cases/learner.json";
import { filesOf, useSandbox } from "./sandbox.ts";

/** Its two million steps take half a minute to record, so the benchmark runs it. */
const LONG_CASE = "language/sieve-of-a-million";
const CASES = learner.filter(({ name }) => name !== LONG_CASE);

/** A step as its place, method and variables, with a star on those that changed. */
function summary(recording: Recording, index: number): string {
  const { place, method, variables } = recording.stepAt(index);
  const values = variables.map(
    ({ name, value, changed }) => `${changed ? "*" : ""}${name}=${value}`,
  );
  return [`${place.path}:${place.line}`, method, ...values].filter(Boolean).join(" ");
}

const PREVIEWS = [
  ["[].tap { |own| own << own }", "[[…]]"],
  ["[[[[1]]]]", "[[[[…]]]]"],
  ["[*1..99]", "[1, 2, 3, 4, 5, 6, 7, 8, 9, 10, … 89 more]"],
  ['"x" * 999', `"${"x".repeat(160)}…" (999 bytes)`],
  ["7**900", "(about 760 digits)"],
  ['{a: 1.5, "b" => nil}', '{a: 1.5, "b" => nil}'],
  ["[Set[:a], 1...3, 1r / 3, String]", "[Set[:a], 1...3, (1/3), String]"],
  ["Struct.new(:a).new(true)", "#<struct a=true>"],
  ["Data.define(:a).new(BasicObject.new)", "#<data a=#<BasicObject>>"],
  ["Spy.new", "#<Spy @secret=1>"],
  ["SpyList[1]", "[1]"],
  ["[1, 2].each", "#<Enumerator>"],
];
const SPIES = `
  module Alarm
    %i[inspect to_s hash == eql? ! size each to_a class method_missing].each do |name|
      define_method(name) { |*| abort "called #{name}" }
    end
  end
  class Spy; include Alarm; def initialize = @secret = 1; end
  class SpyList < Array; include Alarm; end
  [Integer, Array, Hash].each { |type| %i[inspect to_s].each { type.define_method(it) { abort "called" } } }`;

describe.each(ENGINES)("in %s, a recording", (engine) => {
  const sandbox = useSandbox({ engine });
  async function record(code: string, more = {}) {
    const result = await sandbox.run(code, { record: true, ...more });
    return { ...result, recording: result.recording! };
  }

  test("has each of the user's lines, with its variables, method and output", async () => {
    const files = filesOf({
      "lib/sum.rb": "def sum(n)\n  rest = n > 1 ? sum(n - 1) : 0\n  rest + n\nend",
    });
    const code =
      'require "json"; require_relative "lib/sum"\nlist = [gets.chomp]\nputs sum(2)\nlist[0] << "!"';
    const { recording } = await record(code, { files, input: ["a"] });
    expect(Array.from({ length: recording.length }, (_, at) => summary(recording, at))).toEqual([
      "main.rb:1 list=nil",
      "lib/sum.rb:1",
      "main.rb:2 list=nil",
      'main.rb:3 *list=["a"]',
      "lib/sum.rb:2 Object#sum n=2 rest=nil",
      "lib/sum.rb:2 Object#sum n=1 rest=nil",
      "lib/sum.rb:3 Object#sum n=1 *rest=0",
      "lib/sum.rb:3 Object#sum n=2 *rest=1",
      'main.rb:4 list=["a"]',
      'main.rb:4 *list=["a!"]',
    ]);
    expect([2, 3, 8].map(recording.stepAt)).toMatchObject([
      { linesRead: 0, outputLength: 0 },
      { linesRead: 1, outputLength: 0 },
      { linesRead: 1, outputLength: 2 },
    ]);
    const visit = (line: number, from: number) =>
      recording.nextVisit({ path: "lib/sum.rb", line }, from);
    expect([visit(2, 4), visit(2, 5), visit(4, 0)]).toEqual([5, 4, undefined]);
  });

  test("shortens values, and calls and consumes nothing of the script's", async () => {
    const assignments = PREVIEWS.map(([code], index) => `v${index} = ${code}`);
    const check = `srand(1)\nfirst = rand\nexit v${PREVIEWS.length - 1}.next == 1 && first == Random.new(1).rand`;
    const { recording, ...result } = await record([SPIES, ...assignments, check].join("\n"));
    expect(result).toMatchObject({ state: "finished", stderr: "" });
    const values = recording.stepAt(recording.length - 1).variables.map(({ value }) => value);
    expect(values.slice(0, -1)).toEqual(PREVIEWS.map(([, text]) => text));
  });

  test("keeps the first and last steps, and ends where the error was raised", async () => {
    const { recording } = await record(
      "def go(n)\n  n += 1\n  1 / (12_000 - n)\nend\n12_000.times { go(it) }",
    );
    expect(recording).toMatchObject({ length: 20_001, gap: { index: 10_000, count: 16_002 } });
    expect(summary(recording, 2)).toBe("main.rb:5 *it=0");
    expect(summary(recording, 20_000)).toBe("main.rb:3 Object#go n=12000");
  });

  // The engines share the cases between them.
  const cases = CASES.filter((_, index) => ENGINES[index % ENGINES.length] === engine);
  test.each(cases)("does not change $name", async ({ code, input, stdout, state, ...rest }) => {
    const files = filesOf({ ...("files" in rest && rest.files) } as Record<string, string>);
    expect(await record(code, { input, files })).toMatchObject({ stdout, state });
  });
});
