import { useSelector } from "@legendapp/state/react";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Group } from "@/components/ui/Group";
import { Row, type RowProps } from "@/components/ui/Row";
import { Segmented } from "@/components/ui/Segmented";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { ask } from "@/state/messages/questions";
import { resetAppearance } from "@/state/settings/appearance";
import { settings$ } from "@/state/settings/settings";

import { BackgroundImageRow } from "./BackgroundImageRow";
import { ColourRow } from "./ColourRow";

type ChoiceProps<Value extends string> = Pick<RowProps, "title" | "icon"> & {
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
};

function AnimationRow<Value extends string>({ title, icon, ...choice }: ChoiceProps<Value>) {
  const reduced = useReducedMotion();
  return (
    <View>
      <Row icon={icon} title={title} subtitle={reduced ? "Still while Reduce Motion is on" : ""} />
      <View className="px-3.5 pb-3">
        <Segmented label={title} {...choice} />
      </View>
    </View>
  );
}

async function confirmReset() {
  const agreed = await ask({
    title: "Reset appearance?",
    message: "Colours, shadow and animations go back to how they began. Your images stay in Files.",
    choices: [{ label: "Reset" }],
  });
  if (agreed) resetAppearance();
}

export function AppearanceSettings() {
  const animation = useSelector(settings$.backgroundAnimation);
  const shadow = useSelector(settings$.textShadow);
  const transition = useSelector(settings$.screenTransition);
  return (
    <Group label="Appearance">
      <ColourRow setting="backgroundColor" />
      <BackgroundImageRow />
      <AnimationRow
        icon="animation"
        title="Background animation"
        options={{ none: "None", bubbles: "Bubbles", waves: "Waves" }}
        value={animation}
        onChange={(value) => settings$.backgroundAnimation.set(value)}
      />
      <ColourRow setting="textColor" />
      <SwitchRow
        icon="shadow"
        title="Text shadow"
        value={shadow}
        onChange={(on) => settings$.textShadow.set(on)}
      />
      <AnimationRow
        icon="transition"
        title="Screen-switch animation"
        options={{ none: "None", slide: "Slide", fade: "Fade" }}
        value={transition}
        onChange={(value) => settings$.screenTransition.set(value)}
      />
      <Row icon="reset" title="Reset appearance" onPress={confirmReset} />
    </Group>
  );
}
