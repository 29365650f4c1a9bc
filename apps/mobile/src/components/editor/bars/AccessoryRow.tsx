import {
  canRedo,
  canUndo,
  pressTab,
  redo,
  shiftLeft,
  shiftRight,
  toggleComment,
  typeText,
  undo,
  type Command,
} from "@workbench/ruby-editor";
import { SINGLE_KEYS } from "@workbench/ruby-editor/keys";

import { useEditor, type EditorSession } from "@/state/editor/session";

import { Key } from "./Key";
import { KeyScroller } from "./KeyScroller";

const ARROWS = [
  ["left", "back"],
  ["up", "up"],
  ["down", "down"],
  ["right", "forward"],
] as const;

/** The arrows, Undo, `#` and `|` come first, so that the narrowest phone shows them. */
export function AccessoryRow({ session }: { session: EditorSession }) {
  const mayUndo = useEditor(session, ({ state }) => canUndo(state));
  const mayRedo = useEditor(session, ({ state }) => canRedo(state));
  const isRuby = useEditor(session, ({ state }) => state.options.language === "ruby");
  const does = (command: Command) => () => session.press(command);
  return (
    <KeyScroller label="Editing keys">
      {ARROWS.map(([direction, icon]) => (
        <Key
          key={direction}
          flat
          label={`Cursor ${direction}`}
          icon={icon}
          repeats
          onPress={() => session.pressArrow(direction)}
        />
      ))}
      <Key flat label="Undo" icon="undo" disabled={!mayUndo} onPress={does(undo)} />
      {[...SINGLE_KEYS, "=>"].map((symbol) => (
        <Key key={symbol} flat label={symbol} onPress={does((state) => typeText(state, symbol))} />
      ))}
      <Key flat label="Redo" icon="redo" disabled={!mayRedo} onPress={does(redo)} />
      <Key flat label="Tab" onPress={does(pressTab)} />
      <Key flat label="Shift left" icon="shiftLeft" onPress={does(shiftLeft)} />
      <Key flat label="Shift right" icon="shiftRight" onPress={does(shiftRight)} />
      {isRuby && <Key flat label="Toggle comment" icon="comment" onPress={does(toggleComment)} />}
    </KeyScroller>
  );
}
