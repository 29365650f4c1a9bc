import { observable, opaqueObject } from "@legendapp/state";
import { highlight, type ColourRun } from "@workbench/ruby-editor";
import type { Answer, Place, PromptScope } from "@workbench/ruby-runtime";

import { echoLines } from "@/lib/console/entry";
import { describePlace } from "@/lib/console/places";

import { settings$ } from "../settings/settings";
import { PromptHistory } from "./prompt-history";
import type { Terminal } from "./terminal";

/** A longer value is shown in one colour, which keeps the answer quick. */
const MAX_COLOURED_LENGTH = 400;

type PromptView = {
  scope?: PromptScope;
  /** The lines so far of a block that waits for its rest, each with its newline. */
  unfinished: string;
};

/** What an irb-like prompt prints and remembers. Its run evaluates the entries. */
export class Prompt {
  readonly view$ = observable(opaqueObject<PromptView>({ unfinished: "" }));
  readonly history = new PromptHistory();
  /** Where the prompt stands, unless that is the top level of a script that has ended. */
  place?: Place;
  private readonly terminal: Terminal;
  private entry = "";

  constructor(terminal: Terminal) {
    this.terminal = terminal;
  }

  /** Echoes what the user sent, and returns the whole entry so far. */
  addLines(text: string): string {
    const { unfinished } = this.view$.peek();
    for (const line of echoLines(unfinished, text)) this.print(line);
    this.entry = unfinished + text;
    return this.entry;
  }

  /** Without a scope, the VM has ended. */
  showAnswer(answer: Answer, scope: PromptScope | undefined): void {
    const isUnfinished = answer.kind === "unfinished";
    this.update({ unfinished: isUnfinished ? `${this.entry}\n` : "" });
    this.history.add(isUnfinished ? "" : this.entry);
    if (answer.kind === "value") this.printValue(answer.text);
    if (answer.kind === "stopped") this.printNote("Stopped.");
    if (scope) this.enterScope(scope);
    else this.printNote("Ruby had to be ended, so the variables and methods are gone.");
  }

  /** Says where the prompt stands, the first time that it is known. */
  enterScope(scope: PromptScope): void {
    const { place, method } = scope;
    if (place && !this.place) {
      this.place = place;
      this.printNote(`At ${describePlace(place, method)}`);
    }
    const isNew = JSON.stringify(scope) !== JSON.stringify(this.view$.peek().scope);
    if (isNew) this.update({ scope });
  }

  discardUnfinished(): void {
    this.printNote("Discarded the unfinished lines.");
    this.update({ unfinished: "" });
  }

  private printValue(text: string): void {
    // As Ruby, `#<Dog name="Rex">` would be coloured as a comment.
    const isLiteral = text.length <= MAX_COLOURED_LENGTH && !/#<|\n/.test(text);
    const value: ColourRun[] = isLiteral ? highlight(text)[0] : [{ kind: "plain", text }];
    this.print([{ kind: "comment", text: "=> " }, ...value]);
  }

  private printNote(text: string): void {
    this.print([{ kind: "comment", text }]);
  }

  private print(line: ColourRun[]): void {
    const theme = settings$.theme.peek();
    this.terminal.writeLine(line.map(({ kind, text }) => ({ text, pen: { colour: theme[kind] } })));
  }

  private update(change: Partial<PromptView>): void {
    this.view$.set(opaqueObject({ ...this.view$.peek(), ...change }));
  }
}
