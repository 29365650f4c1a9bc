import type { RunEvent, RunFailure } from "@workbench/ruby-runtime";

import { Transcript } from "@/lib/console/transcript";

import type { Case } from "./exercise";

/** Printed between the learner's own output and that of a case's call. */
const CALL_MARK = "\u001e";

/** For a program that asks questions of its own before its method is called. */
const SPARE_INPUT = ["1", "1", "1"];

/** The learner's code with the case's Ruby after it, so that its lines keep their numbers. */
export function programFor(code: string, { setUp, call, returns, input }: Case) {
  const printMark = `print ${JSON.stringify(CALL_MARK)}`;
  const parts = [code];
  if (call && returns) parts.push(`(${call}).then { |value| ${printMark}; p value }`);
  else if (call) parts.push(printMark, call);
  if (setUp) parts.push(`BEGIN { ${setUp} }`);
  // The semicolon keeps an unfinished last line, such as `1 +`, from running on into what follows.
  return { code: parts.join("\n\n;"), input: input.length > 0 ? input : SPARE_INPUT };
}

/** What a program did in one case. */
export type Trial = {
  /** What the call printed, or else what was printed in answer to the last line of input. */
  answer: string;
  linesAsked: number;
  failure?: RunFailure;
  stopped: boolean;
};

/** Without the escape codes for colours and the cursor. */
function asShown(output: string): string {
  const transcript = new Transcript();
  transcript.write("out", output);
  return transcript.text().trimEnd();
}

export function readTrial(events: RunEvent[], { input, call }: Case): Trial {
  // Entry n is what was printed after the program had asked n times.
  const printed = [""];
  let failure: RunFailure | undefined;
  for (const event of events) {
    if (event.type === "out") printed[printed.length - 1] += event.text;
    else if (event.type === "needInput") printed.push("");
    else if (event.type === "error") failure = event.failure;
  }

  const linesAsked = printed.length - 1;
  let answer = printed.join("");
  if (call) answer = answer.split(CALL_MARK)[1] ?? "";
  else if (input.length > 0) answer = printed[Math.min(input.length, linesAsked)];
  const stopped = events.some((event) => event.type === "done" && event.stopped);
  return { answer: asShown(answer), linesAsked, failure, stopped };
}
