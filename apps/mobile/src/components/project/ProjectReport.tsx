import { useSelector } from "@legendapp/state/react";
import { View } from "react-native";

import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { counted } from "@/lib/format";
import { useFile } from "@/state/files/file-index";
import type { ProjectRun } from "@/state/project/project-run";

import { SuggestedOption } from "./SuggestedOption";
import { TestResults, type ShowPlace } from "./TestResults";

/** What `ProjectReport` has to show. */
export function useProjectReport(project: ProjectRun) {
  const { tests, suggestion } = useSelector(project.report$);
  const progress = useSelector(() => project.changes?.progress$.get());
  const script = useFile(project.scriptId);
  const offer = script && suggestion && { script, suggestion };
  return { tests, offer, progress, isEmpty: !tests && !offer && !progress };
}

type Props = {
  project: ProjectRun;
  onShowPlace: ShowPlace;
  onRunAgain: (change?: { runSkipped: boolean }) => void;
};

/** The console's report on a run's project: files being saved, tests, and an option to try. */
export function ProjectReport({ project, onShowPlace, onRunAgain }: Props) {
  const { tests, offer, progress } = useProjectReport(project);
  const runSkipped = () => onRunAgain({ runSkipped: true });
  return (
    <>
      {progress && (
        <View className="gap-2 pt-2">
          <Text variant="note">Saving {counted(progress.total, "file")}…</Text>
          <ProgressBar label="Saving files" fraction={progress.done / progress.total} />
        </View>
      )}
      {tests && (
        <TestResults
          report={tests}
          onShowPlace={project.scriptId ? onShowPlace : undefined}
          onRunSkipped={project.options.runSkipped ? undefined : runSkipped}
        />
      )}
      {offer && <SuggestedOption {...offer} onRun={() => onRunAgain()} />}
    </>
  );
}
