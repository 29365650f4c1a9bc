import type { Task } from "@workbench/ruby-editor/completion";

/** With the step that overruns it, a slice stays well inside one frame. */
const SLICE_MS = 5;

/** Starts a task now, and lets other work in every few milliseconds. The returned function abandons it. */
export function runInSlices<Result>(
  task: Task<Result>,
  onDone: (result: Result) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function runSlice(): void {
    const deadline = performance.now() + SLICE_MS;
    let step = task.next();
    while (!step.done && performance.now() < deadline) step = task.next();
    if (step.done) onDone(step.value);
    else timer = setTimeout(runSlice);
  }
  runSlice();
  return () => clearTimeout(timer);
}
