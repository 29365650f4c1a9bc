import { useEffect, useRef, useState, type ComponentRef } from "react";
import { View, type TextInput } from "react-native";

import { IconButton } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import type { RunSession } from "@/state/run/run-session";

/** The `gets` field. It stays between prompts, so that the keyboard does too. */
export function InputComposer({ session, waiting }: { session: RunSession; waiting: boolean }) {
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const [line, setLine] = useState("");
  useEffect(() => {
    if (waiting) input.current?.focus();
  }, [waiting]);

  function send(text: string) {
    setLine("");
    session.sendLine(text);
  }

  return (
    <View className="mx-2 mb-2 flex-row items-center gap-1 rounded-3xl border border-line bg-card px-1">
      <Field
        ref={input}
        testID="console-input"
        label="Input for the script"
        labelHidden
        bare
        className="flex-1"
        placeholder="Your answer"
        enterKeyHint="send"
        submitBehavior="submit"
        // The web has no `submitBehavior`.
        blurOnSubmit={false}
        value={line}
        onChangeText={setLine}
        onSubmitEditing={(event) => send(event.nativeEvent.text)}
      />
      <Chip label="End input" onPress={() => session.endInput()} />
      <IconButton label="Send" icon="up" variant="primary" onPress={() => send(line)} />
    </View>
  );
}
