import { contextAt } from "../../src/completion/context.ts";
import { finish, type CompletionSession } from "../../src/completion/index.ts";
import { codeTokensOf } from "../../src/completion/outline/tokens.ts";
import { Hypothesis } from "../../src/completion/prediction/hypothesis.ts";
import { isWord, lexemesOf, LINE_END } from "../../src/completion/prediction/lexemes.ts";
import { lexemeCandidates } from "../../src/completion/prediction/next-lexeme.ts";
import type { NgramSource } from "../../src/completion/prediction/ngram-counts.ts";
import { rankNames } from "../../src/completion/ranking/rank-names.ts";
import { createEditorState, replaceSelection, tokenize } from "../../src/index.ts";
import { featuresOf, type Example } from "../ranking/fit-weights.ts";
import { sample, seededRandom } from "../sample.ts";

interface Written {
  text: string;
  offset: number;
}

function lexemesIn(source: string): Written[] {
  const written: Written[] = [];
  let lineStart = 0;
  for (const line of tokenize(source)) {
    let column = 0;
    for (const { text } of lexemesOf(codeTokensOf(line))) {
      column = Math.max(column, line.text.indexOf(text, column));
      written.push({ text, offset: lineStart + column });
      column += text.length;
    }
    if (column > 0) written.push({ text: LINE_END, offset: lineStart + column });
    lineStart += line.text.length + 1;
  }
  return written;
}

/** Replays the typing of a script, and gives the choices that prediction faces at some of its lexemes. */
export function* examplesIn(
  source: string,
  count: number,
  session: CompletionSession,
  corpus: NgramSource,
): Generator<[situation: string, example: Example]> {
  const random = seededRandom(source.length);
  let state = createEditorState("");
  for (const { text, offset } of sample(lexemesIn(source), count, source.length)) {
    const letters = 1 + Math.floor(random() ** 2 * text.length);
    for (const typed of isWord(text)
      ? new Set([0, letters, random() < 0.3 ? text.length : letters])
      : [0]) {
      state = replaceSelection(state, source.slice(state.document.length, offset + typed));
      const context = contextAt(finish(session.read(state)));
      if (!context || (typed > 0 && context.typed !== text.slice(0, typed))) continue;
      const sources = { ...session.sources, corpus };
      const start = Hypothesis.atCaret(context, session.fileNgrams.lineAbove);
      const followsWord = typed === 0 && context.typed !== "";
      const at = followsWord ? start.extend(context.typed) : start;
      // Past a chip's first lexeme there is mostly no ranking of names, so both cases are fitted.
      const rankings = followsWord
        ? [undefined]
        : typed > 0
          ? [rankNames(context)]
          : [rankNames(context), undefined];
      for (const names of rankings) {
        const { candidates, describe, describeOther, situation } = lexemeCandidates(
          sources,
          at,
          names,
        );
        const features = [
          featuresOf(describeOther),
          ...candidates.map((each) => featuresOf((add) => describe(each, add))),
        ];
        yield [situation, { features, wanted: candidates.indexOf(text) + 1 }];
      }
    }
  }
}
