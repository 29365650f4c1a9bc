import { lookUp, TOPICS } from "@workbench/ruby-editor/reference";
import { expect, test } from "vitest";

import { filesOf, useSandbox } from "./sandbox.ts";

const sandbox = useSandbox();

/** Shows each example as the console would. They share a VM, since booting one for each takes a minute. */
const RUN_EXAMPLES = `
  require "stringio"
  File.read("examples").split("\\0").each do |example|
    constants = Object.constants
    $stdout = $stderr = StringIO.new
    begin
      value = RubyVM::InstructionSequence.compile(example, $0, File.expand_path($0)).eval
    rescue SystemExit
    end
    STDOUT.print $stdout.string.empty? ? "=> #{value.inspect}" : $stdout.string, "\\0"
    (Object.constants - constants).each { Object.send(:remove_const, it) }
  end`;
/** These act on the console itself, or when the script ends. */
const NEED_OWN_RUN = ["system", "END"];
const CLEARED = "\x1b[3J";

test("every example gives the result that is shown with it", async () => {
  const entries = TOPICS.flatMap((topic) => topic.entries).filter(
    ({ names }) => !NEED_OWN_RUN.includes(names[0]),
  );
  const { stdout, stderr } = await sandbox.run(RUN_EXAMPLES, {
    files: filesOf({ examples: entries.map(({ example }) => example).join("\0") }),
    input: entries.flatMap(({ input }) => input ?? []),
  });
  expect(stderr).toBe("");
  const results = stdout.split("\0");
  expect(entries.map(({ names }, index) => [names, results[index].trimEnd()])).toEqual(
    entries.map(({ names, result, varies }) => [
      names,
      varies ? expect.stringMatching(/^=> /) : result,
    ]),
  );
});

test.each(NEED_OWN_RUN)("so does the example of %s", async (name) => {
  const [{ entry }] = lookUp(name);
  const { stdout } = await sandbox.run(entry.example, { showValue: true });
  expect(stdout.split(CLEARED).at(-1)?.trimEnd()).toBe(entry.result);
});

test.each([
  ["count", "String", ["String"]],
  ["count", "Hash", ["Collection"]],
  ["each", "Hash", ["Hash"]],
  ["to_s", "Array", ["Object"]],
  ["delete", undefined, ["String", "Array", "Hash"]],
  ["delete", "File.", []],
  ["next", "Integer", ["Number"]],
  ["def", undefined, ["Keyword"]],
])("%s on %s is described under %j", (name, receiver, topics) => {
  expect(lookUp(name, receiver).map(({ topic }) => topic)).toEqual(topics);
});
