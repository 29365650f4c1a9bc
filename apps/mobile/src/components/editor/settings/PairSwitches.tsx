import { useSelector } from "@legendapp/state/react";
import { pairNames, type PairName } from "@workbench/ruby-editor";
import { View } from "react-native";

import { classes } from "@/components/ui/class-names";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { feelTap } from "@/lib/haptics";
import { settings$ } from "@/state/settings/settings";

const PAIRS: Record<PairName, { symbols: string; name: string }> = {
  parentheses: { symbols: "()", name: "Parentheses" },
  brackets: { symbols: "[]", name: "Brackets" },
  braces: { symbols: "{}", name: "Braces" },
  doubleQuotes: { symbols: '""', name: "Double quotes" },
  singleQuotes: { symbols: "''", name: "Single quotes" },
  pipes: { symbols: "||", name: "Block pipes" },
  interpolation: { symbols: "#{}", name: "Interpolation" },
};

function PairSwitch({ pair, disabled }: { pair: PairName; disabled: boolean }) {
  const on = useSelector(settings$.pairs[pair]);
  return (
    <Tappable
      repeatable
      role="switch"
      aria-label={PAIRS[pair].name}
      aria-checked={on}
      disabled={disabled}
      onPress={() => {
        feelTap();
        settings$.pairs[pair].set(!on);
      }}
      className={classes(
        "min-h-11 min-w-11 grow p-0.5 active:opacity-60",
        disabled && "opacity-40",
      )}
    >
      <View
        className={classes(
          "grow items-center justify-center rounded-lg border",
          on ? "border-green/40 bg-green/10" : "border-dashed border-line",
        )}
      >
        <Text variant="code" className={on ? "text-green" : "text-muted line-through"}>
          {PAIRS[pair].symbols}
        </Text>
      </View>
    </Tappable>
  );
}

export function PairSwitches({ disabled }: { disabled: boolean }) {
  return (
    <View className="flex-row flex-wrap px-3 pb-3">
      {pairNames.map((pair) => (
        <PairSwitch key={pair} pair={pair} disabled={disabled} />
      ))}
    </View>
  );
}
