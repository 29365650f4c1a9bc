import { MAX_PAYLOAD_LENGTH, type WatchLink, type WatchMessage } from "./messages";

/** Where to cut so that the first piece fits and no surrogate pair is parted. */
function cutPoint(text: string): number {
  if (text.length <= MAX_PAYLOAD_LENGTH) return text.length;
  return MAX_PAYLOAD_LENGTH - (text.codePointAt(MAX_PAYLOAD_LENGTH - 1)! > 0xffff ? 1 : 0);
}

/**
 * Sends one run's messages in order, one at a time. Output that gathers meanwhile goes as one
 * piece. The watch is out of reach whenever the wrist is down, so a message that fails waits for
 * the next `flush`.
 */
export class Outbox {
  readonly scriptId: string;
  private readonly link: Pick<WatchLink, "send">;
  private readonly waiting: WatchMessage[] = [];
  private sending = false;
  private discarded = false;

  constructor(link: Pick<WatchLink, "send">, scriptId: string) {
    this.link = link;
    this.scriptId = scriptId;
  }

  post(type: WatchMessage["type"], payload: string): void {
    const last = this.waiting.at(-1);
    if (type === "output" && last?.type === "output") last.payload += payload;
    else this.waiting.push({ type, scriptId: this.scriptId, payload });
    void this.flush();
  }

  async flush(): Promise<void> {
    if (this.sending) return;
    this.sending = true;
    for (let piece = this.takePiece(); piece; piece = this.takePiece()) {
      try {
        await this.link.send(piece);
      } catch {
        this.waiting.unshift(piece);
        break;
      }
    }
    this.sending = false;
  }

  /** Nothing that has not yet left is sent. */
  discard(): void {
    this.discarded = true;
  }

  private takePiece(): WatchMessage | undefined {
    const next = this.waiting[0];
    if (!next || this.discarded) return undefined;
    const cut = cutPoint(next.payload);
    if (cut === next.payload.length) return this.waiting.shift();
    this.waiting[0] = { ...next, payload: next.payload.slice(cut) };
    return { ...next, payload: next.payload.slice(0, cut) };
  }
}
