import { spawnSync } from "node:child_process";

/** The installed Ruby that development tools use: `RUBY`, else `ruby` on the PATH. */
export const RUBY = process.env.RUBY ?? "ruby";

/** Runs the installed Ruby and returns what it prints. Throws unless that is a working Ruby 4. */
export function runRuby(args: readonly string[], input?: string): string {
  const version = spawnSync(RUBY, ["-e", "print RUBY_VERSION"], { encoding: "utf8" });
  if (version.error || !(parseInt(version.stdout) >= 4)) {
    const found = version.error || !version.stdout ? "did not start" : `is Ruby ${version.stdout}`;
    throw new Error(
      `Ruby 4 is needed, but "${RUBY}" ${found}. Put it on the PATH, or set RUBY to its executable.`,
    );
  }
  const { error, status, stdout, stderr } = spawnSync(RUBY, args, {
    input,
    encoding: "utf8",
    maxBuffer: 2 ** 30,
  });
  if (error || status !== 0) throw new Error(`Ruby failed: ${error?.message ?? stderr}`);
  return stdout;
}
