import { useState } from "react";
import { View } from "react-native";

import { SwitchRow } from "@/components/ui/SwitchRow";
import { useInView } from "@/components/ui/use-in-view";
import { claimTorch } from "@/lib/torch/availability";

import { Torch } from "./Torch";

const SUBTITLES = {
  off: "Goes out when you leave this tab",
  ready: "Goes out when you leave this tab",
  missing: "Light unavailable",
  refused: "Light unavailable. Allow the camera in your device's settings.",
};

export function LightRow() {
  const [light, setLight] = useState<keyof typeof SUBTITLES>("off");
  // Android's permission dialog sends the app to the background, and answers before it is back.
  const inView = useInView();
  const [wasInView, setWasInView] = useState(inView);
  if (inView !== wasInView) {
    setWasInView(inView);
    if (!inView && light === "ready") setLight("off");
  }
  const turn = (on: boolean) =>
    on ? claimTorch().then(setLight, () => setLight("missing")) : setLight("off");

  const lit = light === "ready" && inView;
  return (
    <View aria-live="polite">
      <SwitchRow
        icon="light"
        title="Light"
        subtitle={SUBTITLES[light]}
        value={lit}
        onChange={turn}
      />
      {lit && <Torch onFail={setLight} />}
    </View>
  );
}
