/** The root folder's path. */
export const ROOT = "";

export const nameOf = (path: string) => path.slice(path.lastIndexOf("/") + 1);

export const parentOf = (path: string) => path.slice(0, Math.max(path.lastIndexOf("/"), 0));

export const joinPath = (folder: string, name: string) => (folder ? `${folder}/${name}` : name);

/** Whether `path` lies anywhere below `folder`. */
export const isInside = (path: string, folder: string) =>
  folder === ROOT || path.startsWith(`${folder}/`);

/** The way from `folder` to a path that lies below it. */
export const pathFrom = (folder: string, path: string) => path.slice(joinPath(folder, "").length);

/** Where a path that is `from`, or lies below it, ends up when that moves to `to`. */
export const movedPath = (path: string, from: string, to: string) => to + path.slice(from.length);

/** Equal for two names or paths that differ only in letter case or Unicode form. */
export const comparable = (path: string) => path.normalize("NFC").toLowerCase();

/** In lower case and without its dot; empty where there is none. */
export const extensionOf = (name: string) => /\.([^./]+)$/.exec(name)?.[1].toLowerCase() ?? "";
