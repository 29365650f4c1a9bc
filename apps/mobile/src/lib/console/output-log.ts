import type { Step } from "@workbench/ruby-runtime";

import type { Stream } from "./line";
import { Transcript, type Output } from "./transcript";

/** Characters between checkpoints, and so the most that a move to a nearby step replays. */
const CHECKPOINT_SPACING = 4096;

/** All that a recorded run wrote and read, from which its console at any step is drawn again. */
export class OutputLog {
  private readonly chunks: { stream: Stream; text: string; start: number }[] = [];
  private length = 0;
  /** At index n, the total length of the first n echoed lines. */
  private readonly echoLengths = [0];
  private checkpoint = { position: 0, transcript: new Transcript() };

  /** An "in" chunk is the echo of exactly one line. */
  add(stream: Stream, text: string): void {
    this.chunks.push({ stream, text, start: this.length });
    this.length += text.length;
    if (stream === "in") this.echoLengths.push(this.echoLengths.at(-1)! + text.length);
  }

  outputAt({ outputLength, linesRead }: Pick<Step, "outputLength" | "linesRead">): Output {
    const position = outputLength + (this.echoLengths[linesRead] ?? this.echoLengths.at(-1));
    this.moveCheckpoint(position - (position % CHECKPOINT_SPACING));
    const transcript = this.checkpoint.transcript.clone();
    this.replay(transcript, this.checkpoint.position, position);
    return transcript.output();
  }

  private moveCheckpoint(position: number): void {
    if (position < this.checkpoint.position) {
      this.checkpoint = { position: 0, transcript: new Transcript() };
    }
    const { transcript } = this.checkpoint;
    this.replay(transcript, this.checkpoint.position, position);
    // Builds the blocks once, for all clones to share.
    transcript.output();
    this.checkpoint.position = position;
  }

  private replay(transcript: Transcript, from: number, to: number): void {
    for (const { stream, text, start } of this.chunks) {
      if (start >= to) return;
      const part = text.slice(Math.max(from - start, 0), to - start);
      if (part) transcript.write(stream, part);
    }
  }
}
