import { observable, opaqueObject } from "@legendapp/state";

import type { Pen } from "@/lib/console/ansi";
import type { Stream } from "@/lib/console/line";
import type { OutputLog } from "@/lib/console/output-log";
import { Transcript } from "@/lib/console/transcript";
import { newId } from "@/lib/ids";

/** Output that grows by more rows than this at once cannot be read, so it is drawn less often. */
const FLOOD_ROWS = 100;
const FLOOD_DRAW_INTERVAL_MS = 250;
/** An entry waits this long for its answer, so that both are drawn at once. */
const ECHO_DELAY_MS = 60;

/** The text of a console, and the last drawn state of it. */
export class Terminal {
  readonly id = newId();
  private readonly transcript = new Transcript();
  /** Opaque, so that Legend does not compare every block. */
  readonly output$ = observable(opaqueObject(this.transcript.output()));
  /** What the user has typed for `gets` and not sent yet. It outlives the screen. */
  readonly draft$ = observable("");
  /** The same for the prompt. */
  promptDraft = "";
  /** Set for a recorded run. */
  log?: OutputLog;
  /** Off at `binding.irb`, whose entries are no part of the recording. */
  isLogging = true;
  private drawnRows = 1;
  private drawnAt = 0;
  private drawTimer?: ReturnType<typeof setTimeout>;

  write(stream: Stream, text: string): void {
    if (this.isLogging) this.log?.add(stream, text);
    this.transcript.write(stream, text);
    const floods = this.transcript.rowCount - this.drawnRows > FLOOD_ROWS;
    const wait = this.drawnAt + FLOOD_DRAW_INTERVAL_MS - Date.now();
    if (floods && wait > 0) this.drawWithin(wait);
    else this.draw();
  }

  /** Writes a line of the app's own, such as an entry at the prompt, below what the script wrote. */
  writeLine(parts: { text: string; pen: Pen }[]): void {
    this.transcript.startLine();
    for (const { text, pen } of parts) {
      this.transcript.setPen("prompt", pen);
      this.transcript.write("prompt", text);
    }
    this.transcript.write("prompt", "\n");
    this.drawWithin(ECHO_DELAY_MS);
  }

  /** Draws what has been held back. */
  flush(): void {
    if (this.drawTimer) this.draw();
  }

  text(): string {
    return this.transcript.text();
  }

  private drawWithin(ms: number): void {
    this.drawTimer ??= setTimeout(() => this.draw(), ms);
  }

  private draw(): void {
    clearTimeout(this.drawTimer);
    this.drawTimer = undefined;
    this.drawnRows = this.transcript.rowCount;
    this.drawnAt = Date.now();
    this.output$.set(opaqueObject(this.transcript.output()));
  }
}
