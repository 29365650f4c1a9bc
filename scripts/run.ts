// The entry of every npm script. It imports no package until they are installed.
import { endWithNpm } from "./end-with-npm.ts";
import { setUp } from "./setup.ts";
import { CommandFailed } from "./shell.ts";

const [name, ...args] = process.argv.slice(2);

// What `ruby` writes to a pipe or a file is the script's alone.
const showsProgress = name !== "ruby" || process.stderr.isTTY;

try {
  endWithNpm();
  await setUp((step) => showsProgress && console.error(step));
  const { commands } = await import("./commands.ts");
  await commands[name](args);
} catch (error) {
  // A program that failed has said why itself.
  process.stderr.write(error instanceof CommandFailed ? error.output : `${String(error)}\n`);
  process.exitCode = error instanceof CommandFailed ? error.status : 1;
}
