import { useSelector } from "@legendapp/state/react";

import { Field } from "@/components/ui/Field";
import type { RunSession } from "@/state/run/run-session";

import { Composer } from "./Composer";
import { useKeyboardAtEach, type Turn } from "./use-turn";

type Props = { session: RunSession; turn: Turn; hidden: boolean };

/** The `gets` field. It stays between questions, so that the keyboard does too. */
export function LineInput({ session, turn, hidden }: Props) {
  const input = useKeyboardAtEach(turn);
  const { draft$ } = session.terminal;
  const line = useSelector(draft$);

  function send(text: string) {
    draft$.set("");
    session.sendLine(text);
  }

  return (
    <Composer
      action={{ label: "End input", onPress: () => session.input.end() }}
      onSend={() => send(line)}
    >
      <Field
        ref={input}
        testID="console-input"
        label="Input for the script"
        labelHidden
        bare
        className="flex-1"
        placeholder={hidden ? "Your hidden answer" : "Your answer"}
        secureTextEntry={hidden}
        enterKeyHint="send"
        submitBehavior="submit"
        // The web has no `submitBehavior`.
        blurOnSubmit={false}
        value={line}
        onChangeText={(text) => draft$.set(text)}
        onSubmitEditing={(event) => send(event.nativeEvent.text)}
      />
    </Composer>
  );
}
