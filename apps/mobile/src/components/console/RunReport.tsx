import type { Place } from "@workbench/ruby-runtime";
import { ScrollView, View } from "react-native";

import { ProjectReport } from "@/components/project/ProjectReport";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { RunRequest, RunSession } from "@/state/run/run-session";
import type { RunView } from "@/state/run/run-view";

import { useRunReport } from "./use-run-report";

type Props = {
  session: RunSession;
  run: RunView;
  /** It scrolls with the output, and has no card of its own. */
  inOutput: boolean;
  onShowPlace: (place: Place, message?: string) => void;
  onRunAgain: (change?: Partial<RunRequest>) => void;
  onRepair?: () => void;
};

/** What the app adds to Ruby's output: why the run failed, where, and what to try. */
export function RunReport({ session, run, inOutput, onShowPlace, onRunAgain, onRepair }: Props) {
  const { failure } = run;
  const { showsProject, hasTests, message, advice, lines, isBeforeEnd } = useRunReport(
    session,
    run,
  );
  const chips = lines.map(({ label, place }) => ({
    label,
    onPress: () => onShowPlace(place, failure?.message),
  }));
  if (failure && onRepair) chips.push({ label: "Fix pasted code", onPress: onRepair });
  if (failure?.cause === "unavailable") chips.push({ label: "Retry", onPress: () => onRunAgain() });
  const hasContent = showsProject || message || advice.length > 0 || chips.length > 0;
  if (isBeforeEnd || !hasContent) return null;

  const content = (
    <>
      {showsProject && (
        <ProjectReport
          project={session.project}
          onShowPlace={onShowPlace}
          onRunAgain={onRunAgain}
        />
      )}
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
        {chips.map((chip) => (
          <Chip key={chip.label} {...chip} />
        ))}
      </View>
    </>
  );
  if (inOutput) return content;
  return (
    <ScrollView
      testID="console-report"
      className="border-t border-line bg-card"
      style={{ flexGrow: 0, flexShrink: 1, maxHeight: hasTests ? "75%" : "55%" }}
      contentContainerClassName="px-3"
      keyboardShouldPersistTaps="always"
    >
      {content}
    </ScrollView>
  );
}
