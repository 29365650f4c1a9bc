const foldersOf = (path: string) => path.split("/").slice(0, -1);

/** The script that `require_relative name` means in the script at `path`. */
export function requiredPath(path: string, name: string): string {
  const parts = foldersOf(path);
  for (const part of name.replace(/\.rb$/, "").split("/")) {
    if (part === "..") parts.pop();
    else if (part !== ".") parts.push(part);
  }
  return `${parts.join("/")}.rb`;
}

/** What the script at `path` passes to `require_relative` to load `target`. */
export function requireName(path: string, target: string): string {
  const from = foldersOf(path);
  const to = target.replace(/\.rb$/, "").split("/");
  let shared = 0;
  while (shared < from.length && shared < to.length - 1 && from[shared] === to[shared]) shared++;
  return "../".repeat(from.length - shared) + to.slice(shared).join("/");
}

/** These bound the memory that a project's counts take. */
const MAX_PROJECT_BYTES = 400_000;
const MAX_SCRIPT_BYTES = 60_000;
const MAX_SCRIPTS = 300;

/** The scripts to learn from while `path` is open: as many as fit, nearest first. */
export function scriptsToLearn<Script extends { path: string; sizeBytes: number }>(
  path: string,
  scripts: readonly Script[],
): Script[] {
  const nearestFirst = scripts
    .filter((script) => script.path !== path && script.sizeBytes <= MAX_SCRIPT_BYTES)
    .map((script) => ({ script, distance: requireName(path, script.path).split("/").length }))
    .sort((a, b) => a.distance - b.distance)
    .slice(0, MAX_SCRIPTS);
  const chosen: Script[] = [];
  let bytes = 0;
  for (const { script } of nearestFirst) {
    bytes += script.sizeBytes;
    if (bytes <= MAX_PROJECT_BYTES) chosen.push(script);
  }
  return chosen;
}
