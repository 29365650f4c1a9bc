import { useSelector } from "@legendapp/state/react";

import { SwitchRow } from "@/components/ui/SwitchRow";
import { settings$ } from "@/state/settings/settings";

export function VoiceRow() {
  return (
    <SwitchRow
      icon="voice"
      title="Execution voice"
      subtitle="Says “Finished” or “Error”"
      value={useSelector(settings$.voiceOn)}
      onChange={(on) => settings$.voiceOn.set(on)}
    />
  );
}
