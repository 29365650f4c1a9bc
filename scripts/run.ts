// The entry of every npm script. It imports no package until they are installed.
import { setUp } from "./setup.ts";
import { CommandFailed } from "./shell.ts";

const [name, ...args] = process.argv.slice(2);

try {
  await setUp();
  const { commands } = await import("./commands.ts");
  await commands[name](args);
} catch (error) {
  // A program that failed has said why itself.
  process.stderr.write(error instanceof CommandFailed ? error.output : `${String(error)}\n`);
  process.exitCode = error instanceof CommandFailed ? error.status : 1;
}
