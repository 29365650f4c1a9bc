// Puts a ReplayRunner in the place of the app's Ruby. Import this before the app's modules.
import "./run-device";
import type { RunEvent } from "@workbench/ruby-runtime";
import { ReplayRunner } from "@workbench/ruby-runtime/testing";
import { vi } from "vitest";

const rubyRunner = vi.hoisted(() => ({}));
vi.mock("@/state/run/ruby-runner", () => ({ rubyRunner }));

/** From now on each of the app's runs plays these events. */
export function replay(events: RunEvent[]): ReplayRunner {
  Object.setPrototypeOf(rubyRunner, ReplayRunner.prototype);
  return Object.assign(rubyRunner, new ReplayRunner(events));
}
