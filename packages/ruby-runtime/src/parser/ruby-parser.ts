import type { Answer, ParseReply, ParseRequest, Question } from "./messages.ts";

/** Puts questions to Prism, which is at the other end of `post`, and matches up the answers. */
export class RubyParser {
  private readonly post: (request: ParseRequest) => void;
  private readonly waiting = new Map<
    number,
    { request: ParseRequest; resolve(answer: Answer): void }
  >();
  private lastId = 0;

  constructor(post: (request: ParseRequest) => void) {
    this.post = post;
  }

  /** Never rejects: if the parser fails, the answer is empty. */
  ask(source: string, question: Question): Promise<Answer> {
    const request: ParseRequest = { type: "parse", id: ++this.lastId, source, question };
    return new Promise((resolve) => {
      this.waiting.set(request.id, { request, resolve });
      this.post(request);
    });
  }

  receive({ id, answer }: ParseReply): void {
    this.waiting.get(id)?.resolve(answer);
    this.waiting.delete(id);
  }

  /** A page that has just loaded has heard none of the open questions. */
  pageLoaded(): void {
    for (const { request } of this.waiting.values()) this.post(request);
  }

  /** Gives every open question an empty answer. */
  giveUp(): void {
    for (const id of this.waiting.keys()) this.receive({ type: "parsed", id, answer: {} });
  }
}
