import type { FiveWayKey, KeyPart } from "@workbench/ruby-editor/keys";
import { Text, View } from "react-native";

import { classes } from "@/components/ui/class-names";
import { Tappable } from "@/components/ui/Tappable";

const COLUMNS: KeyPart[][] = [["topLeft", "bottomLeft"], ["middle"], ["topRight", "bottomRight"]];
const ALIGNMENTS = { left: "left-0.5", right: "right-0.5", centre: "left-1/2 -ml-[67px]" };

type Props = {
  symbols: FiveWayKey;
  chosen?: KeyPart;
  /** Set for a key at the end of its row, above which the choices cannot be centred. */
  edge?: "left" | "right";
  onType: (symbol: string) => void;
};

/** A five-way key enlarged above itself, with a button for each of its symbols. */
export function SymbolChoices({ symbols, chosen, edge, onType }: Props) {
  return (
    <View
      role="group"
      aria-label="Choices"
      className={classes(
        "absolute bottom-full w-[134px] flex-row items-center rounded-xl border border-ink/25 bg-card",
        ALIGNMENTS[edge ?? "centre"],
      )}
    >
      {COLUMNS.map((parts) => (
        <View key={parts[0]}>
          {parts.map((part) => (
            <Tappable
              key={part}
              role="button"
              aria-label={symbols[part]}
              onPress={() => onType(symbols[part])}
              className={classes(
                "size-11 items-center justify-center rounded-xl active:bg-ink/25",
                part === chosen && "bg-ink/25",
              )}
            >
              <Text
                allowFontScaling={false}
                selectable={false}
                className="font-mono text-[22px] text-ink"
              >
                {symbols[part]}
              </Text>
            </Tappable>
          ))}
        </View>
      ))}
    </View>
  );
}
