import { useSelector } from "@legendapp/state/react";
import * as Dialog from "@rn-primitives/alert-dialog";
import { useEffect } from "react";
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { answer, questions$ } from "@/state/messages/questions";

import { Button } from "./Button";
import { Text } from "./Text";

const OVERLAY = { alignItems: "center", justifyContent: "center" } as const;

/** Shows the first question passed to `ask`. It is mounted once, at the root. */
export function QuestionDialog() {
  const question = useSelector(() => questions$.get()[0]);
  const window = useWindowDimensions();
  // The keyboard would cover the choices.
  useEffect(() => {
    if (question) Keyboard.dismiss();
  }, [question]);
  if (!question) return null;
  return (
    <Dialog.Root open onOpenChange={() => answer(null)}>
      <Dialog.Portal>
        <Dialog.Overlay
          style={{ ...StyleSheet.absoluteFill, ...OVERLAY, backgroundColor: "#000000A6" }}
        >
          <Dialog.Content>
            <ScrollView
              className="grow-0 rounded-2xl border border-line bg-card"
              contentContainerClassName="gap-2 p-5"
              keyboardShouldPersistTaps="always"
              style={{ width: Math.min(window.width - 32, 360), maxHeight: window.height - 32 }}
            >
              <Dialog.Title>
                <Text variant="title">{question.title}</Text>
              </Dialog.Title>
              {question.message ? (
                <Dialog.Description>
                  <Text className="text-muted">{question.message}</Text>
                </Dialog.Description>
              ) : null}
              <View className="mt-3 gap-2">
                {question.choices.map(({ label, destructive }, index) => (
                  <Button
                    key={label}
                    label={label}
                    variant={destructive ? "danger" : index === 0 ? "primary" : "secondary"}
                    onPress={() => answer(label)}
                  />
                ))}
                <Button label={question.cancelLabel ?? "Cancel"} onPress={() => answer(null)} />
              </View>
            </ScrollView>
          </Dialog.Content>
        </Dialog.Overlay>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
