import { isAlive } from "./shell.ts";

const POLL_MS = 250;

/** Shells between npm and this process do not pass signals on, so it would outlive npm. */
export function endWithNpm(): void {
  const parent = process.ppid;
  const npm = Number(process.env.NPM_PID ?? parent);
  setInterval(() => {
    if (process.ppid !== parent || !isAlive(npm)) process.kill(process.pid, "SIGTERM");
  }, POLL_MS).unref();
}
