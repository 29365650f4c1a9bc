import { useSelector } from "@legendapp/state/react";
import { tokenKinds, type TokenKind } from "@workbench/ruby-editor";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { ColourSheet, Swatch } from "@/components/ui/ColourSheet";
import { Row } from "@/components/ui/Row";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { defaultCodeColours } from "@/constants/code-colours";
import { settings$ } from "@/state/settings/settings";

import { useCodeTheme } from "../surface/use-code-theme";
import { CodePreview } from "./CodePreview";

const NAMES: Record<TokenKind, string> = {
  plain: "Names",
  comment: "Comments",
  string: "Strings",
  regexp: "Patterns",
  symbol: "Symbols",
  number: "Numbers",
  keyword: "Keywords",
  constant: "Constants",
  variable: "Variables",
  method: "Methods",
  operator: "Operators",
};

/** Each is easy to read on the code well. */
const SWATCHES = {
  White: defaultCodeColours.plain,
  Silver: defaultCodeColours.operator,
  Slate: defaultCodeColours.comment,
  Red: defaultCodeColours.keyword,
  Orange: defaultCodeColours.variable,
  Amber: defaultCodeColours.number,
  Lime: "#C9E879",
  Green: defaultCodeColours.string,
  Teal: defaultCodeColours.regexp,
  Blue: defaultCodeColours.method,
  Violet: defaultCodeColours.constant,
  Pink: defaultCodeColours.symbol,
};

/** The least width of a colour's button: its swatch with padding, and the longest name. */
const BUTTON = { swatch: 32, name: 76 };

export function CodeColours() {
  const theme = useCodeTheme();
  const [editing, setEditing] = useState<TokenKind | null>(null);
  const chosen = useSelector(() => settings$.theme[editing ?? "plain"].get());
  const minWidth = BUTTON.swatch + BUTTON.name * useWindowDimensions().fontScale;
  const changed = tokenKinds.some((kind) => theme[kind] !== defaultCodeColours[kind]);
  const reset = (
    <Chip
      label="Reset"
      aria-label="Reset code colours"
      icon="reset"
      onPress={() => settings$.theme.set({ ...defaultCodeColours })}
    />
  );
  return (
    <View>
      <Row icon="colour" title="Code colours" trailing={changed && reset} />
      <View className="flex-row flex-wrap px-2 pb-2">
        {tokenKinds.map((kind) => (
          <Tappable
            key={kind}
            role="button"
            aria-label={`Colour of ${NAMES[kind].toLowerCase()}`}
            onPress={() => setEditing(kind)}
            style={{ minWidth }}
            className="min-h-11 w-1/3 flex-row items-center gap-2 rounded-lg pl-2 active:bg-ink/8"
          >
            <Swatch colour={theme[kind]} className="size-4" />
            <Text className="shrink text-[13px]">{NAMES[kind]}</Text>
          </Tappable>
        ))}
      </View>
      {editing && (
        <ColourSheet
          title={NAMES[editing]}
          value={chosen}
          defaultValue={defaultCodeColours[editing]}
          swatches={SWATCHES}
          onChange={(colour) => settings$.theme[editing].set(colour)}
          onClose={() => setEditing(null)}
        >
          <CodePreview className="overflow-hidden rounded-[10px] border border-line" />
          {theme[editing] !== chosen && (
            <Text variant="note">Shown as {theme[editing]}, to keep code readable</Text>
          )}
        </ColourSheet>
      )}
    </View>
  );
}
