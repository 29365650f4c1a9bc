import { observable, opaqueObject } from "@legendapp/state";
import type { Place, Recording, Step } from "@workbench/ruby-runtime";

import type { OutputLog } from "@/lib/console/output-log";
import type { Output } from "@/lib/console/transcript";

export type ReplayView = {
  index: number;
  step: Step;
  /** Absent at the last step, which shows all of the output. */
  output?: Output;
};

/** A position in a recorded run, which moves both ways. */
export class StepReplay {
  readonly recording: Recording;
  readonly view$;
  private readonly log: OutputLog;

  constructor(recording: Recording, log: OutputLog, start: "first" | "last") {
    this.recording = recording;
    this.log = log;
    this.view$ = observable(opaqueObject(this.viewAt(start === "first" ? 0 : this.lastIndex)));
  }

  get lastIndex(): number {
    return this.recording.length - 1;
  }

  moveTo(index: number): void {
    const target = Math.min(Math.max(index, 0), this.lastIndex);
    if (target !== this.view$.peek().index) this.view$.set(opaqueObject(this.viewAt(target)));
  }

  moveBy(steps: number): void {
    this.moveTo(this.view$.peek().index + steps);
  }

  /** Moves to the next time that a line ran. Returns false if no step is on that line. */
  visit(place: Place): boolean {
    const index = this.recording.nextVisit(place, this.view$.peek().index);
    if (index !== undefined) this.moveTo(index);
    return index !== undefined;
  }

  /** A step's place in the whole run, counting from 1 and including the steps left out. */
  stepNumber(index: number): number {
    const { gap } = this.recording;
    return index + 1 + (gap && index >= gap.index ? gap.count : 0);
  }

  private viewAt(index: number): ReplayView {
    const step = this.recording.stepAt(index);
    return { index, step, output: index < this.lastIndex ? this.log.outputAt(step) : undefined };
  }
}
