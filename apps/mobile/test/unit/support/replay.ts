// Puts a ReplayRunner in the place of the app's Ruby. Import this before the app's modules.
import "./run-device";
import type { RunEvent } from "@workbench/ruby-runtime";
import { ReplayRunner } from "@workbench/ruby-runtime/testing";
import { expect, vi } from "vitest";

import type { Output } from "@/lib/console/transcript";
import type { RunSession } from "@/state/run/run-session";
import type { RunState } from "@/state/run/run-view";

const rubyRunner = vi.hoisted(() => ({}));
vi.mock("@/state/run/ruby-runner", () => ({ rubyRunner }));

/** From now on each of the app's runs plays these events. */
export function replay(events: RunEvent[]): ReplayRunner {
  Object.setPrototypeOf(rubyRunner, ReplayRunner.prototype);
  return Object.assign(rubyRunner, new ReplayRunner(events));
}

export const reach = (run: RunSession, state: RunState) =>
  expect.poll(() => run.view.state, { interval: 1 }).toBe(state);

export const textOf = ({ blocks }: Output) =>
  blocks.map(({ spans }) => spans.map(({ text }) => text).join("")).join("\n");
