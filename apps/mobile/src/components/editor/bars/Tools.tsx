import { useState } from "react";
import { View } from "react-native";

import { ShareSheet } from "@/components/share/ShareSheet";
import { showQr } from "@/components/share/show-qr";
import { IconButton } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { runSelection } from "@/state/editor/running";
import { openSearch } from "@/state/editor/search";
import type { EditorSession } from "@/state/editor/session";

import { TypingSettings } from "../settings/TypingSettings";
import { keepFocus } from "./keep-focus";

type Props = { session: EditorSession; name: string };

/** The toolbar's quieter half. What it shares is the text on screen, saved or not. */
export function Tools({ session, name }: Props) {
  const [sheet, setSheet] = useState<"options" | { name: string; text: string } | null>(null);
  const subject = () => ({ name, text: session.view.state.document.toString() });
  const open = (which: typeof sheet) => {
    session.keyboard?.hide();
    setSheet(which);
  };
  const close = () => setSheet(null);
  return (
    <>
      <View {...keepFocus} className="flex-row">
        <IconButton
          label="Run selection"
          icon="runSelection"
          variant="quiet"
          onPress={() => runSelection(session)}
        />
        <IconButton
          label="Search"
          icon="search"
          variant="quiet"
          onPress={() => openSearch(session)}
        />
        <IconButton label="Share" icon="share" variant="quiet" onPress={() => open(subject())} />
        <IconButton
          label="QR"
          icon="qr"
          variant="quiet"
          onPress={() => {
            session.keyboard?.hide();
            showQr(subject());
          }}
        />
        <IconButton
          label="Editor options"
          icon="sliders"
          variant="quiet"
          onPress={() => open("options")}
        />
      </View>
      {sheet && sheet !== "options" && <ShareSheet subject={sheet} onClose={close} />}
      {sheet === "options" && (
        <Sheet title="Editor options" onClose={close}>
          <TypingSettings />
        </Sheet>
      )}
    </>
  );
}
