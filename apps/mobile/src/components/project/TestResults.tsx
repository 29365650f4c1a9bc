import type { Place } from "@workbench/ruby-runtime";
import type { TestFailure, TestReport } from "@workbench/ruby-runtime/project";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { describePlace, innermostPerFile } from "@/lib/console/places";
import { counted } from "@/lib/format";

export type ShowPlace = (place: Place, message?: string) => void;

const LOOKS = {
  passed: { name: "passed", colour: "green" },
  incomplete: { name: "warning", colour: "amber" },
  failed: { name: "failed", colour: "red" },
} as const;

function Failure({ failure, onShowPlace }: { failure: TestFailure; onShowPlace?: ShowPlace }) {
  const { name, message, help, places } = failure;
  return (
    <View className="gap-1 border-t border-line pt-2">
      <Text className="text-[13px] font-semibold">{name}</Text>
      <Text selectable variant="meta" className="text-red">
        {message}
      </Text>
      {help ? <Text className="text-[13px]">{help}</Text> : null}
      <View className="min-h-1 flex-row flex-wrap gap-x-2">
        {onShowPlace &&
          innermostPerFile(places).map((place) => (
            <Chip
              key={place.path}
              label={describePlace(place)}
              onPress={() => onShowPlace(place, message)}
            />
          ))}
      </View>
    </View>
  );
}

type Props = { report: TestReport; onShowPlace?: ShowPlace; onRunSkipped?: () => void };

export function TestResults({ report, onShowPlace, onRunSkipped }: Props) {
  const { passed, failed, skipped, failures } = report;
  const look = failed > 0 ? LOOKS.failed : skipped > 0 ? LOOKS.incomplete : LOOKS.passed;
  return (
    <View>
      <View className="min-h-11 flex-row items-center gap-2 py-0.5">
        <Icon {...look} size={16} />
        <Text testID="test-summary" role="status" variant="label" className="flex-1">
          {`${passed} of ${passed + failed + skipped} pass`}
          {skipped > 0 && <Text className="text-amber">{`, ${skipped} skipped`}</Text>}
        </Text>
        {skipped > 0 && onRunSkipped && <Chip label="Run skipped too" onPress={onRunSkipped} />}
      </View>
      {failures.map((failure, index) => (
        <Failure key={index} failure={failure} onShowPlace={onShowPlace} />
      ))}
      {failed > failures.length && (
        <Text variant="note" className="pb-2">
          The output has {counted(failed - failures.length, "more failure")}.
        </Text>
      )}
    </View>
  );
}
