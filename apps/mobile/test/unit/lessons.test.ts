import { openSandbox, runScript, type Sandbox } from "@workbench/ruby-runtime/node";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { lessons } from "@/lib/lessons/course";
import { readTap } from "@/lib/lessons/lesson-page";

import { compileLesson } from "../../pages/compile-lesson.mts";

const TYPED = /«(.*?)»\n?/g;

describe("on real Ruby", { timeout: 90_000 }, () => {
  let sandbox: Sandbox;
  beforeAll(async () => void (sandbox = await openSandbox({ baselineOnly: true })), 90_000);
  afterAll(() => sandbox.close());

  const examples = lessons.flatMap(({ id, examples }) =>
    examples.map((example, index) => ({ name: `${id} ${index + 1}`, ...example })),
  );

  test.each(examples)("example $name gives what its lesson shows", async (example) => {
    const input = [...example.result.matchAll(TYPED)].map(([, line]) => line);
    const run = await runScript(sandbox.runner, `srand(1); ${example.code}`, { input });
    if (example.fails) {
      expect(run.state).toBe("error");
      expect(run.stderr).toContain(example.result);
    } else {
      const stdout = `${example.result}\n`.replace(TYPED, "");
      expect(run).toMatchObject({ state: "finished", stdout, stderr: "" });
    }
  });
});

test("each lesson has an id and a place of its own", () => {
  expect(lessons.length).toBeGreaterThanOrEqual(24);
  expect(new Set(lessons.map(({ id }) => id)).size).toBe(lessons.length);
  expect(new Set(lessons.map(({ chapter, order }) => `${chapter}.${order}`)).size).toBe(
    lessons.length,
  );
});

test.each(lessons)("$id fits a phone and a QR code", (lesson) => {
  const lines = [...lesson.examples.map(({ code }) => code), lesson.exercise.solution].flatMap(
    (code) => code.split("\n"),
  );
  expect(lesson.examples.length).toBeGreaterThan(0);
  expect(lines.filter((line) => line.length > 36)).toEqual([]);
  expect(Buffer.byteLength(lesson.text)).toBeLessThanOrEqual(2000);
});

test("a tap can name only an example of its lesson", () => {
  const tap = (message: object) => readTap(lessons[0], JSON.stringify(message));
  expect(tap({ action: "run", example: 0, code: "other" })?.code).toBe('puts "Hello, world!"\n');
  for (const example of [-1, 99, "length"]) expect(tap({ action: "run", example })).toBeUndefined();
});

describe("a lesson's source", () => {
  const PATH = "2-next-steps/10-tags.md";
  const SOURCE =
    '# A < B\n\n> Sum\n\n```ruby\nputs "<b>"\n```\n\n```output\n<b>\n```\n\n## Try it\n\nGo.\n';
  const EXERCISE = "solution: puts 1\ncases:\n  - shows: [1]\n";

  test("keeps markup in code as text", () => {
    const lesson = compileLesson(PATH, SOURCE, EXERCISE);
    expect(lesson).toMatchObject({ id: "tags", chapter: 2, order: 10, chapterTitle: "Next steps" });
    expect(lesson.bodyHtml).not.toContain("<b>");
  });

  test("may have a BOM and CRLF", () => {
    const saved = (text: string) => `\uFEFF${text.replaceAll("\n", "\r\n")}`;
    expect(compileLesson(PATH, saved(SOURCE), saved(EXERCISE))).toEqual(
      compileLesson(PATH, SOURCE, EXERCISE),
    );
  });

  test.each([
    ["tags.md", SOURCE, "name it like"],
    [PATH, "Just text", "start with"],
    [PATH, SOURCE.replace("output", "text"), "follow each"],
    [PATH, SOURCE.replace("Try it", "More"), "end with"],
    [PATH, SOURCE, "mend its .yml file", EXERCISE.replace("shows", "prints")],
  ])("%s is refused by name when it breaks a rule", (path, source, rule, exercise = EXERCISE) => {
    expect(() => compileLesson(path, source, exercise)).toThrow(`lessons/${path}: ${rule}`);
  });
});
