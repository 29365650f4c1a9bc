import { observable } from "@legendapp/state";
import { SandboxRunner } from "@workbench/ruby-runtime";

type Frame = { postMessage(message: string): void };

let frame: Frame | null = null;

export function attachFrame(mounted: Frame | null): void {
  frame = mounted;
}

/** Rises each time the sandbox page must be thrown away and loaded again. */
export const frameGeneration$ = observable(0);

export const rubyRunner = new SandboxRunner({
  post: (message) => frame?.postMessage(message),
  reload: () => frameGeneration$.set((generation) => generation + 1),
});
