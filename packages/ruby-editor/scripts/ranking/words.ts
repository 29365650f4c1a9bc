import { contextAt } from "../../src/completion/context.ts";
import { CompletionSession, finish } from "../../src/completion/index.ts";
import { createEditorState, select, tokenize } from "../../src/index.ts";

export interface Word {
  text: string;
  at: number;
  afterDot: boolean;
  /** Whether an assignment starts with it. */
  assigned: boolean;
}

/** The names and keywords of a file, as things to complete. */
export function wordsOf(source: string): Word[] {
  const words: Word[] = [];
  let lineStart = 0;
  for (const { text: line, tokens } of tokenize(source)) {
    for (const [index, { kind, role, from, to }] of tokens.entries()) {
      const text = line.slice(from, to);
      if (role === "content" || kind === "comment" || !/^[@:]?[a-z]\w*[?!]?$/i.test(text)) continue;
      const afterDot = tokens[index - 1]?.role === "dot";
      words.push({ text, at: lineStart + from, afterDot, assigned: line.startsWith(" = ", to) });
    }
    lineStart += line.length + 1;
  }
  return words;
}

const session = new CompletionSession();

/** The context as it was when the file had been typed up to `letters` into the word. */
export function contextOf(source: string, word: Word, letters: number) {
  const typed = source.slice(0, word.at + letters);
  return contextAt(finish(session.read(select(createEditorState(typed), typed.length))));
}
