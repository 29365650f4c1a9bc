/** Long work that yields after each short step, so that its caller can let a key in between. */
export type Task<Result = void> = Generator<void, Result>;

/** Runs a task to its end at once. */
export function finish<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
