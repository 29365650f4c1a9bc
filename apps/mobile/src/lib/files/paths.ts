export {
  comparable,
  isInside,
  joinPath,
  nameOf,
  parentOf,
  pathFrom,
} from "@workbench/ruby-runtime/project";

/** The root folder's path. */
export const ROOT = "";

/** Where a path that is `from`, or lies below it, ends up when that moves to `to`. */
export const movedPath = (path: string, from: string, to: string) => to + path.slice(from.length);

/** In lower case and without its dot; empty where there is none. */
export const extensionOf = (name: string) => /\.([^./]+)$/.exec(name)?.[1].toLowerCase() ?? "";
