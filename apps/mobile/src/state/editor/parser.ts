import { changesBetween, type TextVersion } from "@workbench/ruby-editor";
import type { Answer, Question } from "@workbench/ruby-runtime/parser";

import { rubyRunner } from "../run/ruby-runner";
import type { EditorSession } from "./session";

let lastAsked: { session: EditorSession; version: TextVersion } | undefined;

/** Asks Prism about the session's present text. Only what changed since the last question is sent. */
export function askParser(session: EditorSession, question: Question): Promise<Answer> {
  const { state } = session.view;
  const edits =
    lastAsked?.session === session ? changesBetween(lastAsked.version, state) : undefined;
  lastAsked = { session, version: state };
  return rubyRunner.parser.ask(state.document, question, edits);
}
