import { useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { Button, IconButton } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { addressFor } from "@/lib/pages/address";
import { explain } from "@/lib/refusal";

import type { BrowserState } from "./use-browser";

type Props = { uri: string; browser: BrowserState; exit?: ReactNode };

export function AddressBar({ uri, browser, exit }: Props) {
  // The field follows the page, except while the user is typing in it.
  const [draft, setDraft] = useState<{ text: string; error?: string }>();
  const [focused, setFocused] = useState(false);
  const [shownUri, setShownUri] = useState(uri);
  if (uri !== shownUri) {
    setShownUri(uri);
    if (!focused) setDraft(undefined);
  }
  const text = draft?.text ?? uri;

  function go(): void {
    if (!text.trim()) return;
    try {
      browser.open(addressFor(text));
      setDraft(undefined);
      Keyboard.dismiss();
    } catch (error) {
      setDraft({ text, error: explain(error, "This is not a valid address") });
    }
  }

  return (
    <View className="flex-row items-start gap-1.5 px-3 py-1.5">
      {exit ?? (
        <IconButton
          label="Start page"
          icon="home"
          disabled={browser.place.kind === "start"}
          onPress={browser.home}
        />
      )}
      <Field
        label="Search or address"
        labelHidden
        className="flex-1"
        testID="address-input"
        placeholder="Search or address"
        keyboardType="web-search"
        returnKeyType="go"
        selectTextOnFocus
        value={text}
        error={draft?.error}
        onChangeText={(typed) => setDraft({ text: typed })}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onSubmitEditing={go}
      />
      <Button label="Go" className="min-h-[46px]" onPress={go} />
    </View>
  );
}
