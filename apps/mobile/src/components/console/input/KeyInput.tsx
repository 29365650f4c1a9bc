import { difference } from "@workbench/ruby-editor/input";
import { KEYS } from "@workbench/ruby-runtime";
import { useRef } from "react";
import { Platform, StyleSheet, TextInput, View } from "react-native";

import { keepFocus } from "@/components/editor/bars/keep-focus";
import { Key } from "@/components/editor/bars/Key";
import { INVISIBLE } from "@/components/editor/surface/code-style";
import { Icon } from "@/components/ui/Icon";
import type { RunSession } from "@/state/run/run-session";

import { useKeyboardAtEach, type Turn } from "./use-turn";

const SHOWN_KEYS = [
  { label: "Escape", text: "esc", sends: KEYS.escape },
  { label: "Left", icon: "back", sends: KEYS.left, repeats: true },
  { label: "Up", icon: "up", sends: KEYS.up, repeats: true },
  { label: "Down", icon: "down", sends: KEYS.down, repeats: true },
  { label: "Right", icon: "forward", sends: KEYS.right, repeats: true },
  { label: "Return", icon: "returnKey", sends: KEYS.return },
] as const;

/** Keys that type no text, by the names that `onKeyPress` gives. A phone's keyboard has only the first. */
const NAMED_KEYS: Record<string, string | undefined> = {
  Backspace: KEYS.backspace,
  Escape: KEYS.escape,
  ArrowLeft: KEYS.left,
  ArrowUp: KEYS.up,
  ArrowDown: KEYS.down,
  ArrowRight: KEYS.right,
};

/** For `getch`: each key goes to the script as it is pressed. */
export function KeyInput({ session, turn }: { session: RunSession; turn: Turn }) {
  // Only at first, so that a game of arrows can be played with the keyboard hidden.
  const input = useKeyboardAtEach(turn === null ? null : 0);
  // The unseen text is never cleared, since a phone drops a rewrite that races with the next key.
  const typed = useRef("");

  function sendNewText(text: string) {
    for (const character of difference(typed.current, text).insert)
      session.input.sendKey(character);
    typed.current = text;
  }

  return (
    <View className="h-12 flex-row items-center border-t border-line pr-1">
      <View className="h-11 min-w-0 flex-1 items-center justify-center">
        <Icon name="keyboard" colour="muted" />
        <TextInput
          ref={input}
          testID="console-input"
          aria-label="Key for the script"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          caretHidden
          contextMenuHidden
          disableFullscreenUI
          keyboardAppearance="dark"
          // Android's keyboards hand over each letter at once only for this type.
          keyboardType={Platform.OS === "android" ? "visible-password" : "default"}
          submitBehavior="submit"
          blurOnSubmit={false}
          onChangeText={sendNewText}
          onSubmitEditing={() => session.input.sendKey(KEYS.return)}
          onKeyPress={({ nativeEvent }) => {
            const key = NAMED_KEYS[nativeEvent.key];
            if (key) session.input.sendKey(key);
          }}
          style={[StyleSheet.absoluteFill, UNSEEN]}
        />
      </View>
      <View {...keepFocus} className="flex-row">
        {SHOWN_KEYS.map(({ sends, ...key }) => (
          <Key key={key.label} {...key} onPress={() => session.input.sendKey(sends)} />
        ))}
      </View>
    </View>
  );
}

const UNSEEN = { color: INVISIBLE, outlineWidth: 0, outlineStyle: "solid" } as const;
