import { pathFrom } from "@/lib/files/paths";

import { fileById } from "../files/file-index";
import { rubyRunner } from "../run/ruby-runner";
import { gemsForRuns } from "./gems";
import { projectFolderOf, snapshotProject } from "./project-files";

/** Lets the editor open first. */
const DELAY_MS = 400;

/** Sends a script's project to the sandbox, so that its first run need not wait. Returns a way to cancel. */
export function prepareRunSoon(fileId: string): () => void {
  const timer = setTimeout(() => {
    const script = fileById(fileId);
    if (script?.kind !== "ruby") return;
    const location = projectFolderOf(script.path);
    const { project } = snapshotProject(location, fileId);
    rubyRunner.prepare({ project, gems: gemsForRuns(), fileName: pathFrom(location, script.path) });
  }, DELAY_MS);
  return () => clearTimeout(timer);
}
