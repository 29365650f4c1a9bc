import { execFileSync } from "node:child_process";

import { expect, test } from "vitest";

import { useSandbox } from "./sandbox.ts";

/** The ids of the processes below this one whose command holds the name. */
function ownProcesses(name: string): number[] {
  const table = execFileSync("ps", ["-eo", "pid=,ppid=,args="], { encoding: "utf8" });
  const rows = table.split("\n").map((row) => row.trim().split(/\s+/));
  const below = (parent: string): string[][] =>
    rows.filter(([, ppid]) => ppid === parent).flatMap((row) => [row, ...below(row[0])]);
  return below(String(process.pid))
    .filter(([, , command]) => command.includes(name))
    .map(([pid]) => Number(pid));
}

const sandbox = useSandbox({ engine: "webkit" });

// On macOS the system starts that process, so the test cannot tell it from another browser's.
test.runIf(process.platform === "linux")(
  "scripts run and stop after WebKit's network process has ended",
  async () => {
    await sandbox.run("1");
    const [networkProcess] = ownProcesses("WebKitNetworkProcess");
    process.kill(networkProcess, "SIGKILL");
    const busy = "start = Time.now; nil until Time.now - start > 0.2; p 42";
    expect((await sandbox.run(busy)).stdout).toBe("42\n");

    // This Stop ends the worker, so the next run needs a new one.
    const stuck = "puts 1; loop { (7**9_000_000).to_s }";
    const { state } = await sandbox.run(stuck, { onOutput: () => sandbox.runner.stop() });
    expect(state).toBe("stopped");
    expect((await sandbox.run(busy)).stdout).toBe("42\n");
  },
);
