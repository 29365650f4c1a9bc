import { useSelector } from "@legendapp/state/react";
import type { RunFailure } from "@workbench/ruby-runtime";

import { useProjectReport } from "@/components/project/ProjectReport";
import { isReportedByRuby } from "@/lib/console/failure";
import { describePlace, innermostPerFile } from "@/lib/console/places";
import { adviceFor } from "@/state/editor/running";
import type { RunSession } from "@/state/run/run-session";
import type { RunView } from "@/state/run/run-view";

/** The line that probably causes a syntax error, then the innermost line in each of the user's files. */
function linesToOffer({ project, request }: RunSession, { places, suspect }: RunFailure) {
  const lines = innermostPerFile(places).map((place) => {
    const isInScript = project.fileAt(place.path)?.id === request.sourceFileId;
    return { place, label: isInScript ? `Line ${place.line}` : describePlace(place) };
  });
  if (suspect && places[0] && suspect.line !== places[0].line) {
    const { text, line } = suspect;
    lines.unshift({ place: { ...places[0], line }, label: `Check ${text} on line ${line}` });
  }
  return lines.filter(({ place }) => project.fileAt(place.path));
}

/** What `RunReport` has to say. */
export function useRunReport(session: RunSession, run: RunView) {
  const { replay, prompt, request } = run;
  const notes = useSelector(session.project.notes$);
  const isBeforeEnd = useSelector(() => replay && replay.view$.get().index < replay.lastIndex);
  const projectReport = useProjectReport(session.project);
  // At the prompt the failure is an entry's, which the script's tests and options do not explain.
  const scriptReport = prompt ? undefined : projectReport;

  const hasTests = scriptReport?.tests !== undefined;
  const isFailedTests = hasTests && run.failure?.cause === "exit";
  const failure = isFailedTests ? null : run.failure;
  const isWrongFolder = scriptReport?.offer?.suggestion.option === "workingFolder";
  const help = failure && !isWrongFolder ? adviceFor(failure, request) : undefined;
  return {
    isBeforeEnd,
    hasTests,
    showsProject: scriptReport ? !scriptReport.isEmpty : Boolean(projectReport.progress),
    message: failure && !isReportedByRuby(failure) ? failure.message : undefined,
    advice: help ? [help, ...notes] : notes,
    lines: failure && !replay ? linesToOffer(session, failure) : [],
  };
}
