/** The path without `.`, `..` and spare slashes. It cannot climb above its start, and "" is that start. */
export function normalize(path: string): string {
  const names: string[] = [];
  for (const name of path.split("/")) {
    if (name === "..") names.pop();
    else if (name !== "" && name !== ".") names.push(name);
  }
  return names.join("/");
}

export const nameOf = (path: string) => path.slice(path.lastIndexOf("/") + 1);

export const parentOf = (path: string) => path.slice(0, Math.max(path.lastIndexOf("/"), 0));

export const joinPath = (folder: string, name: string) => (folder ? `${folder}/${name}` : name);

/** Whether `path` lies anywhere below `folder`. */
export const isInside = (path: string, folder: string) =>
  folder === "" || path.startsWith(`${folder}/`);

/** The way from `folder` to `path`, through `..` where it does not lie below. */
export function pathFrom(folder: string, path: string): string {
  if (isInside(path, folder)) return path.slice(joinPath(folder, "").length);
  return `../${pathFrom(parentOf(folder), path)}`;
}

/** The folders that hold a path, nearest first and "" last. */
export function foldersAbove(path: string): string[] {
  return path === "" ? [] : [parentOf(path), ...foldersAbove(parentOf(path))];
}

export const depthOf = (path: string) => path.split("/").length;

/** Equal for two names or paths that differ only in letter case or Unicode form. */
export const comparable = (path: string) => path.normalize("NFC").toLowerCase();
