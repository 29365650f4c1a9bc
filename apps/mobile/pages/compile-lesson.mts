import { highlight } from "@workbench/ruby-editor";
import { marked, type Token, type Tokens } from "marked";

import type { Exercise } from "../src/lib/exercises/exercise.ts";
import type { Example, Lesson } from "../src/lib/lessons/lesson.ts";
import { compileExercise } from "./compile-exercise.mts";

const PATH = /^(\d+)-([a-z\d-]+)[/\\](\d+)-([a-z\d-]+)\.md$/;
const TYPED = /«(.*?)»/g;

const escape = (text: string) => text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

const coloured = (code: string) =>
  highlight(code)
    .map((runs) => runs.map(({ kind, text }) => `<span class="${kind}">${escape(text)}</span>`))
    .map((spans) => spans.join(""))
    .join("\n");

function exampleHtml({ code, result, fails }: Example, index: number): string {
  const shown = escape(result).replace(TYPED, "<kbd>$1</kbd>");
  const label = fails ? "Error" : shown.includes("<kbd>") ? "Sample run" : "Output";
  return `<figure data-example="${index}" aria-label="Example ${index + 1}">
<pre class="source" tabindex="0">${coloured(code)}</pre>
<div class="actions"><button data-action="copy">Copy to new file</button><button data-action="run">Run</button></div>
<div class="result${fails ? " fails" : ""}"><small>${label}</small><samp>${shown}</samp></div>
</figure>`;
}

const isFence = (token: Token | undefined, ...languages: string[]): token is Tokens.Code =>
  token?.type === "code" && languages.includes(token.lang);

const isParagraph = (token: Token | undefined): token is Tokens.Paragraph =>
  token?.type === "paragraph";

/** `path` is relative to the lessons folder. Throws, naming the file, where the source is wrong. */
export function compileLesson(path: string, source: string, exerciseSource: string): Lesson {
  const wrong = (rule: string) => new Error(`lessons/${path}: ${rule}`);
  const [, chapter, chapterName, order, id] = PATH.exec(path) ?? [];
  if (!id) throw wrong("name it like 1-first-steps/2-numbers.md");
  const text = source.replace(/^\uFEFF/, "").replaceAll("\r\n", "\n");
  const [heading, summary, ...blocks] = marked.lexer(text).filter(({ type }) => type !== "space");
  if (heading?.type !== "heading" || summary?.type !== "blockquote") {
    throw wrong("start with `# Title` and `> One line of summary`");
  }
  const [taskHeading, task] = blocks.slice(-2);
  if (taskHeading?.raw.trim() !== "## Try it" || !isParagraph(task)) {
    throw wrong("end with `## Try it` and one paragraph");
  }

  const examples: Example[] = [];
  let bodyHtml = `<h1>${escape(heading.text)}</h1>`;
  for (let block = blocks.shift(); block; block = blocks.shift()) {
    if (block.type !== "code") {
      bodyHtml += marked.parser([block]);
      continue;
    }
    const result = blocks.shift();
    if (!isFence(block, "ruby") || !isFence(result, "output", "error")) {
      throw wrong("follow each ```ruby block with one ```output or ```error block");
    }
    const example = {
      code: `${block.text}\n`,
      result: result.text,
      fails: result.lang === "error",
    };
    bodyHtml += exampleHtml({ ...example, code: block.text }, examples.length);
    examples.push(example);
  }

  let exercise: Exercise;
  try {
    exercise = compileExercise(task, exerciseSource, examples);
  } catch (error) {
    throw wrong(`mend its .yml file. ${String(error)}`);
  }

  return {
    id,
    chapter: Number(chapter),
    order: Number(order),
    title: heading.text,
    bodyHtml,
    chapterTitle: chapterName[0].toUpperCase() + chapterName.slice(1).replaceAll("-", " "),
    summary: summary.text,
    text,
    examples,
    exercise,
  };
}
