import { useSelector } from "@legendapp/state/react";
import { caretRow } from "@workbench/ruby-editor";
import { useEffect, useEffectEvent, useRef, type ComponentRef } from "react";
import { ScrollView, StyleSheet, Text, View } from "react-native";

import type { FieldKeys } from "@/state/editor/field-keys";
import { metrics$ } from "@/state/editor/font";
import { useEditor, type EditorSession } from "@/state/editor/session";

import { codeStyle, TINTS } from "./surface/code-style";
import { CodeInput } from "./surface/CodeInput";
import { CodeRow } from "./surface/CodeRow";
import { FontRuler } from "./surface/FontRuler";
import { useCodeTheme } from "./surface/use-code-theme";

const MIN_HEIGHT = 44;

type Props = FieldKeys & {
  session: EditorSession;
  label: string;
  testID: string;
  placeholder?: string;
  /** The field grows with its text up to this many rows, and then scrolls. */
  maxRows?: number;
};

/** A field for a few lines of Ruby, with the editor's colours and typing. Put it inside a `Well`. */
export function CodeField({ session, label, testID, placeholder, maxRows = 5, ...keys }: Props) {
  const state = useEditor(session, (view) => view.state);
  const plain = useEditor(session, (view) => view.plain);
  const { fontSize, lineHeight, pitch } = useSelector(metrics$);
  const theme = useCodeTheme();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);

  const submit = useEffectEvent(keys.onSubmit);
  const recall = useEffectEvent((direction: "up" | "down") => keys.onRecall?.(direction));
  useEffect(
    () =>
      session.interceptKeys({
        onSubmit: (text) => submit(text),
        onRecall: (direction) => recall(direction),
      }),
    [session],
  );

  const { document, syntax } = state;
  const style = { ...codeStyle(fontSize, lineHeight), minHeight: pitch };
  const padding = Math.max(4, (MIN_HEIGHT - pitch) / 2);
  const followCaret = () => {
    if (caretRow(state) === document.lineCount - 1)
      scroller.current?.scrollToEnd({ animated: false });
  };
  return (
    <View className="min-w-0 flex-1">
      <FontRuler />
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="always"
        style={{ flexGrow: 0, maxHeight: maxRows * pitch + 2 * padding }}
        onContentSizeChange={followCaret}
      >
        <View aria-hidden style={{ paddingVertical: padding, opacity: plain ? 0 : 1 }}>
          {document.length === 0 ? (
            <Text
              allowFontScaling={false}
              numberOfLines={1}
              style={[style, { color: TINTS.lineNumber }]}
            >
              {placeholder}
            </Text>
          ) : (
            document
              .lines()
              .map((text, row) => (
                <CodeRow
                  key={row}
                  text={text}
                  tokens={syntax.line(row).tokens}
                  theme={theme}
                  style={style}
                />
              ))
          )}
        </View>
        <CodeInput
          wraps
          session={session}
          label={label}
          testID={testID}
          style={{
            ...style,
            ...StyleSheet.absoluteFill,
            paddingTop: padding,
          }}
        />
      </ScrollView>
    </View>
  );
}
