import type { Answer, ParseReply, ParseRequest, Question } from "./messages.ts";

type Text = { toString(): string };
type Edits = Exclude<ParseRequest["source"], string>;
type OpenQuestion = { text: Text; question: Question; resolve(answer: Answer): void };

/** Puts questions to Prism, which is at the other end of `post`, and matches up the answers. */
export class RubyParser {
  private readonly post: (request: ParseRequest) => void;
  private readonly open = new Map<number, OpenQuestion>();
  private lastId = 0;
  private pageHasLastText = false;

  constructor(post: (request: ParseRequest) => void) {
    this.post = post;
  }

  /**
   * Never rejects: if the parser fails, the answer is empty. `edits` lead from the text of the last
   * question to this one, and are sent in place of it.
   */
  ask(text: Text, question: Question, edits?: Edits): Promise<Answer> {
    const id = ++this.lastId;
    return new Promise((resolve) => {
      this.open.set(id, { text, question, resolve });
      this.send(id, (this.pageHasLastText && edits) || text.toString(), question);
    });
  }

  receive({ id, answer }: ParseReply): void {
    this.open.get(id)?.resolve(answer);
    this.open.delete(id);
  }

  /** A page that has just loaded has no text, and has heard none of the open questions. */
  pageLoaded(): void {
    this.pageHasLastText = false;
    for (const [id, { text, question }] of this.open) this.send(id, text.toString(), question);
  }

  /** Gives every open question an empty answer. */
  giveUp(): void {
    for (const id of this.open.keys()) this.receive({ type: "parsed", id, answer: {} });
  }

  private send(id: number, source: ParseRequest["source"], question: Question): void {
    this.pageHasLastText = true;
    this.post({ type: "parse", id, source, question });
  }
}
