import { z } from "zod";

import { comparable, isInside, movedPath } from "@/lib/files/paths";

import { settings$ } from "../settings/settings";
import { stored } from "../stored";

const DEFAULT_MATERIALS_FOLDER = "Materials";

/** The path of the folder that saved pages go to. It need not exist yet. */
export const materialsFolder$ = stored(
  "materials-folder",
  z.string().min(1).catch(DEFAULT_MATERIALS_FOLDER),
);

/** Keeps the paths that are stored elsewhere right when `from` moves to `to`, or is deleted. */
export function followMove(from: string, to: string | null): void {
  function follow(path: string | null): string | null {
    if (path === null || (comparable(path) !== comparable(from) && !isInside(path, from)))
      return path;
    return to && movedPath(path, from, to);
  }
  settings$.backgroundImagePath.set(follow(settings$.backgroundImagePath.peek()));
  materialsFolder$.set((path) => follow(path) ?? DEFAULT_MATERIALS_FOLDER);
}
