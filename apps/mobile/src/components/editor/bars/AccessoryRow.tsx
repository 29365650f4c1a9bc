import {
  canRedo,
  canUndo,
  moveCaret,
  pressTab,
  redo,
  shiftLeft,
  shiftRight,
  toggleComment,
  typeText,
  undo,
  type Command,
} from "@workbench/ruby-editor";
import { ScrollView, View } from "react-native";

import { useEditor, type EditorSession } from "@/state/editor/session";

import { Key } from "./Key";

const ARROWS = [
  ["left", "back"],
  ["up", "up"],
  ["down", "down"],
  ["right", "forward"],
] as const;

const RUBY_SYMBOLS = ["#", "|", "=>"];
/** What a phone's keyboard keeps one or two layers down. */
const BURIED_SYMBOLS = [..."=.,:_@?!<>+-*/&"];

const Divider = () => <View className="mx-1 h-5 w-px self-center bg-line" />;

export function AccessoryRow({ session }: { session: EditorSession }) {
  const mayUndo = useEditor(session, ({ state }) => canUndo(state));
  const mayRedo = useEditor(session, ({ state }) => canRedo(state));
  const isRuby = useEditor(session, ({ state }) => state.options.language === "ruby");
  const does = (command: Command) => () => session.press(command);
  const symbolKey = (symbol: string) => (
    <Key key={symbol} label={symbol} onPress={does((state) => typeText(state, symbol))} />
  );
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label="Editing keys"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="px-1"
    >
      {ARROWS.map(([direction, icon]) => (
        <Key
          key={direction}
          label={`Cursor ${direction}`}
          icon={icon}
          repeats
          onPress={does((state) => moveCaret(state, direction))}
        />
      ))}
      <Divider />
      <Key label="Tab" onPress={does(pressTab)} />
      <Key label="Shift left" icon="shiftLeft" onPress={does(shiftLeft)} />
      <Key label="Shift right" icon="shiftRight" onPress={does(shiftRight)} />
      {isRuby && <Key label="Toggle comment" icon="comment" onPress={does(toggleComment)} />}
      <Divider />
      {RUBY_SYMBOLS.map(symbolKey)}
      <Divider />
      <Key label="Undo" icon="undo" disabled={!mayUndo} onPress={does(undo)} />
      <Key label="Redo" icon="redo" disabled={!mayRedo} onPress={does(redo)} />
      <Divider />
      {BURIED_SYMBOLS.map(symbolKey)}
    </ScrollView>
  );
}
