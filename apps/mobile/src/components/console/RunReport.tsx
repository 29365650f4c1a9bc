import { useSelector } from "@legendapp/state/react";
import type { OpenBlock } from "@workbench/ruby-editor";
import { router } from "expo-router";
import { ScrollView, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { isReportedByRuby } from "@/lib/console/failure";
import type { ProjectRun } from "@/state/project/project-run";
import type { RunView } from "@/state/run/run-session";

export type ReportActions = {
  /** Moves the editor to a line of the script that ran. Lines count from 1. */
  onJumpToLine?: (line: number) => void;
  /** Given while the code that failed has a block without its `end`. */
  openBlock?: OpenBlock;
  /** Given while the code has curly quotes or other paste damage that can be mended. */
  onRepair?: () => void;
};

/** The innermost line in each file of the backtrace that can be opened. */
function jumps(
  { failure, request }: RunView,
  project: ProjectRun,
  onJumpToLine?: (line: number) => void,
) {
  const fileName = project.pathOf(request.sourceFileId ?? "");
  const places = failure?.places ?? [];
  return places
    .filter((place) => places.find(({ path }) => path === place.path) === place)
    .flatMap(({ path, line }) => {
      if (path === fileName) {
        return onJumpToLine ? [{ label: `Line ${line}`, go: () => onJumpToLine(line) }] : [];
      }
      const id = project.fileAt(path)?.id;
      const go = () => router.push({ pathname: "/editor", params: { id, line } });
      return id ? [{ label: `${path} line ${line}`, go }] : [];
    });
}

type Props = ReportActions & { run: RunView; project: ProjectRun; onRetry: () => void };

/** What the app adds to Ruby's output: why the run failed, where, and what to try. */
export function RunReport({ run, project, onJumpToLine, openBlock, onRepair, onRetry }: Props) {
  const { failure } = run;
  const notes = useSelector(project.notes$);
  const message = failure && !isReportedByRuby(failure) && failure.message;
  const advice = failure?.help ? [failure.help, ...notes] : notes;
  const chips = jumps(run, project, onJumpToLine);
  if (failure && openBlock && onJumpToLine) {
    const line = openBlock.row + 1;
    chips.unshift({
      label: `Check ${openBlock.keyword} on line ${line}`,
      go: () => onJumpToLine(line),
    });
  }
  if (failure && onRepair) chips.push({ label: "Fix pasted code", go: onRepair });
  if (failure?.cause === "unavailable") chips.push({ label: "Retry", go: onRetry });
  if (!message && advice.length === 0 && chips.length === 0) return null;

  return (
    <ScrollView
      testID="console-report"
      className="border-t border-line bg-card"
      style={{ flexGrow: 0, flexShrink: 0, maxHeight: "45%" }}
      contentContainerClassName="px-3"
      keyboardShouldPersistTaps="always"
    >
      {message && (
        <Text role="alert" className="pt-2 text-[14px] text-red">
          {message}
        </Text>
      )}
      {advice.map((sentence, index) => (
        <View key={index} className="flex-row items-start gap-2 pt-2">
          <Icon name="help" size={16} colour="amber" />
          <Text className="flex-1 text-[13px]">{sentence}</Text>
        </View>
      ))}
      <View className="min-h-2 flex-row flex-wrap gap-x-2">
        {chips.map(({ label, go }) => (
          <Chip key={label} label={label} onPress={go} />
        ))}
      </View>
    </ScrollView>
  );
}
