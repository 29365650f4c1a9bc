import { useSelector } from "@legendapp/state/react";
import type { ComponentProps, ReactNode } from "react";
import { Platform, View } from "react-native";

import { Group } from "@/components/ui/Group";
import { Row } from "@/components/ui/Row";
import { Stepper } from "@/components/ui/Stepper";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { FONT_SIZES } from "@/state/settings/editor-settings";
import { settings$ } from "@/state/settings/settings";

import { PairSwitches } from "./PairSwitches";

type SwitchProps = Omit<ComponentProps<typeof SwitchRow>, "value" | "onChange"> & {
  setting:
    | "wrapLinesOn"
    | "completionOn"
    | "pairSymbolsOn"
    | "predictSymbolsOn"
    | "autoEndOn"
    | "plainEditorOn"
    | "codeKeyboardOn";
};

function SettingSwitch({ setting, ...row }: SwitchProps) {
  const value = useSelector(settings$[setting]);
  return <SwitchRow {...row} value={value} onChange={(on) => settings$[setting].set(on)} />;
}

type Props = { label?: string; preview?: ReactNode; colours?: ReactNode };

/** The settings that are also one tap away inside the editor. */
export function TypingSettings({ label, preview, colours }: Props) {
  const fontSize = useSelector(settings$.fontSize);
  const pairsOn = useSelector(settings$.pairSymbolsOn);
  const stepper = (
    <Stepper
      label="font size"
      testID="font-size"
      value={fontSize}
      {...FONT_SIZES}
      onChange={(size) => settings$.fontSize.set(size)}
    />
  );
  return (
    <Group label={label}>
      <Row icon="fontSize" title="Font size" trailing={stepper} />
      {preview}
      {colours}
      <SettingSwitch
        setting="wrapLinesOn"
        icon="wrap"
        title="Wrap lines"
        subtitle="Keep long lines on the screen"
      />
      <SettingSwitch
        setting="completionOn"
        icon="completion"
        title="Completion"
        subtitle="Suggest words above the keyboard"
      />
      <View>
        <SettingSwitch
          setting="pairSymbolsOn"
          icon="pairs"
          title="Symbol pairs"
          subtitle="Close these as you type them"
        />
        <PairSwitches disabled={!pairsOn} />
      </View>
      <SettingSwitch
        setting="predictSymbolsOn"
        icon="counter"
        title="Predict symbols"
        subtitle="Suggest symbols, and add spaces"
      />
      <SettingSwitch
        setting="autoEndOn"
        icon="endOfInput"
        title="Automatic end"
        subtitle="Return adds an end that is missing"
      />
      {Platform.OS !== "web" && (
        <SettingSwitch
          setting="codeKeyboardOn"
          icon="keyboard"
          title="Code keyboard"
          subtitle="No corrections, but Latin letters only"
        />
      )}
      <SettingSwitch
        setting="plainEditorOn"
        icon="text"
        title="Plain editor"
        subtitle="No colours, if the caret is out of place"
      />
    </Group>
  );
}
