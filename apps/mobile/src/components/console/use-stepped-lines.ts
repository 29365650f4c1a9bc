import { useSelector } from "@legendapp/state/react";
import type { Place } from "@workbench/ruby-runtime";
import { useEffect } from "react";

import { sessionOf } from "@/state/editor/open-files";
import type { EditorSession } from "@/state/editor/session";
import { clearMarks, showLine } from "@/state/editor/show-file";
import { notify } from "@/state/messages/notices";
import { console$, shownRun } from "@/state/run/console";
import type { RunSession } from "@/state/run/run-session";

function showStep(run: RunSession, place: Place): void {
  const line = run.lineAt(place);
  const isInMarkedFile = line && sessionOf(line.fileId)?.view.marks.step.length;
  if (!isInMarkedFile) clearMarks("step");
  if (line) void showLine(line, { mark: { kind: "step" } });
}

/** Marks the line of the present step, or of `binding.irb`, and lets the editor steer a replay. */
export function useSteppedLines(session: EditorSession): void {
  const { owner } = session;
  const run = useSelector(() => shownRun(owner));
  const replay = useSelector(() => shownRun(owner)?.view$.get().replay);
  const promptPlace = useSelector(() => {
    const view = shownRun(owner)?.view$.get();
    return view?.endedAt === null ? view.prompt?.place : undefined;
  });

  useEffect(() => {
    const place = replay?.view$.peek().step.place ?? promptPlace;
    if (!run || !place) return;
    showStep(run, place);
    const stopFollowing = replay?.view$.onChange(({ value }) => showStep(run, value.step.place));
    return () => {
      stopFollowing?.();
      clearMarks("step");
    };
  }, [run, replay, promptPlace]);

  useEffect(() => {
    if (!run || !replay) return;
    return session.interceptLineTaps((row) => {
      const place = { path: run.project.pathOf(session.fileId) ?? "", line: row + 1 };
      if (!replay.visit(place)) notify(`No step is on line ${place.line}`);
    });
  }, [run, replay, session]);

  useEffect(() => session.onEdit(() => console$.peek().run?.endReplay()), [session]);
}
