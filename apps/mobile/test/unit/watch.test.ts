import "./support/run-device";
import type { Sandbox } from "@workbench/ruby-runtime/node";
import { afterAll, afterEach, beforeEach, expect, test, vi } from "vitest";

import { createFile, deleteFile, markFile, renameFile } from "@/state/files/file-actions";
import { allFiles, fileAt } from "@/state/files/file-index";
import { questions$ } from "@/state/messages/questions";
import { runs, startRun, stopRun } from "@/state/run/run";
import { serveWatch, syncWatch, watchStatus$ } from "@/state/watch/watch";

import { LocalWatch } from "./support/local-watch";

// The app's own state runs here on real Ruby. Only the device under it is replaced.
const opened = vi.hoisted(() => ({}) as { sandbox: Sandbox });
vi.mock("@/state/run/ruby-runner", async () => {
  opened.sandbox = await (
    await import("@workbench/ruby-runtime/node")
  ).openSandbox({ baselineOnly: true });
  return { rubyRunner: opened.sandbox.runner };
});

let watch: LocalWatch;
let appIsOpen: boolean;
let stopServing: () => void;

beforeEach(() => {
  watch = new LocalWatch();
  appIsOpen = true;
  stopServing = serveWatch(watch, () => appIsOpen);
});
afterEach(async () => {
  stopServing();
  await stopRun();
  for (const { id } of allFiles()) await deleteFile(id);
});
afterAll(() => opened.sandbox.close());

async function script(code: string, name = "a.rb", onWatch = true): Promise<string> {
  const { id } = await createFile("", name, new TextEncoder().encode(code));
  markFile(id, { onWatch });
  return id;
}

async function run(code: string): Promise<string> {
  const id = await script(code);
  watch.say("run", id);
  return id;
}

const lastRun = () => runs.latest?.view;

const names = (list = "[]") => JSON.parse(list).map(({ name }: { name: string }) => name);

test("the list holds the marked scripts and follows Files", async () => {
  const id = await script("", "b.rb");
  await script("", "a.rb");
  await script("", "private.rb", false);
  await expect.poll(() => names(watch.payloads("syncList").at(-1))).toEqual(["a.rb", "b.rb"]);

  watch.setReachable(false);
  await renameFile(id, "c.rb");
  await expect.poll(() => names(watch.left?.payload)).toEqual(["a.rb", "c.rb"]);
  expect(await syncWatch(watch)).toBe(false);
});

test("the longest list fits the link", async () => {
  for (let n = 100; n < 220; n++) await script("", `${n}${"語".repeat(78)}${'"'.repeat(15)}.rb`);
  expect(await syncWatch(watch)).toBe(true);
  expect(names(watch.left?.payload)).toHaveLength(100);
});

test("nothing is synced to a watch that is not paired", async () => {
  watch.pairing = "unpaired";
  expect(await syncWatch(watch)).toBe(false);
  expect(watchStatus$.peek()).toBe("unpaired");
});

test("a script asks, is answered and finishes", async () => {
  const id = await run('print "\\e[1mNumber?\\e[0m "; puts gets.to_i * 2');
  expect(await watch.hear("input")).toBe("wanted");
  expect(watch.output()).toBe("Number? ");
  watch.say("input", id, "21");
  expect(await watch.hear("done")).toBe("Finished");
  expect(watch.output()).toBe("Number? 21\n42\n");
});

test("End of input makes gets return nil", async () => {
  const id = await run("p gets");
  await watch.hear("input");
  watch.say("done", id, "eof");
  await watch.hear("done");
  expect(watch.output()).toBe("nil\n");
});

test("an error comes with Ruby's report, and what the script wrote is kept", async () => {
  await run('File.write("log.txt", "x")\n1 / 0');
  expect(await watch.hear("done")).toBe("Error");
  expect(watch.output()).toMatch(/a\.rb:2.*divided by 0/);
  await expect.poll(() => fileAt("log.txt")?.sizeBytes).toBe(1);
});

test("long output arrives whole, in pieces that fit the link", async () => {
  await run('print "a", "語" * 40_000, "😀" * 40_000');
  await watch.hear("done");
  expect(watch.output() === `a${"語".repeat(40_000)}${"😀".repeat(40_000)}`).toBe(true);
});

test("what is printed while the wrist is down arrives when it is raised", async () => {
  watch.setReachable(false);
  await run("puts 1; warn 2; puts 3");
  await vi.waitUntil(() => lastRun()?.request.code.includes("warn") && !runs.active, 40_000);
  expect(watch.output()).toBe("");
  watch.setReachable(true);
  expect(await watch.hear("done")).toBe("Finished");
  expect(watch.output()).toBe("1\n2\n3\n");
});

test("a silent script is not mistaken for a phone out of reach, and Stop ends it", async () => {
  const id = await run("sleep 25");
  expect(await watch.hear("output")).toBe("");
  watch.say("done", id, "stop");
  await expect.poll(() => lastRun()?.state).toBe("stopped");
});

test("a new run replaces the one that the watch left waiting", async () => {
  await run("gets");
  await watch.hear("input");
  watch.say("run", await script("puts :second", "b.rb"));
  expect(await watch.hear("done")).toBe("Finished");
  expect(watch.output()).toBe("second\n");
});

test("a run on the phone is neither stopped nor answered by the watch", async () => {
  await startRun({ owner: "editor", code: "gets" });
  await vi.waitUntil(() => lastRun()?.state === "waitingInput", 40_000);
  const id = await run("puts 1");
  expect(await watch.hear("done")).toBe("Error");
  expect(watch.output()).toBe("Another script is running on your iPhone.");

  watch.say("input", id, "x");
  watch.say("done", id, "stop");
  await syncWatch(watch);
  expect(lastRun()).toMatchObject({ request: { owner: "editor" }, state: "waitingInput" });
  expect(questions$.peek()).toEqual([]);
});

test("the watch is told when the phone stops its run", async () => {
  await run("gets");
  await watch.hear("input");
  await stopRun();
  expect(await watch.hear("done")).toBe("Stopped");
});

test.each([
  ["was deleted", deleteFile, /deleted/],
  ["is not marked", (id: string) => markFile(id, { onWatch: false }), /taken off the watch/],
  ["is asked for while the app is closed", () => void (appIsOpen = false), /^Open Ruby Script/],
])("a script that %s is refused", async (_, change, reason) => {
  const id = await script("puts :ran");
  await change(id);
  watch.say("run", id);
  expect(await watch.hear("done")).toBe("Error");
  expect(watch.output()).toMatch(reason);
});

test("a malformed message is ignored", async () => {
  const id = await script("puts :ran");
  watch.say("launch", id);
  watch.say("run", id, 7);
  await syncWatch(watch);
  expect(runs.active).toBeUndefined();
  watch.say("run", id);
  await watch.hear("done");
  expect(watch.output()).toBe("ran\n");
});
