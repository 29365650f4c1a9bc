import { typeText } from "@workbench/ruby-editor";
import { FIVE_WAY_KEYS, type FiveWayKey, type KeyPart } from "@workbench/ruby-editor/keys";
import { useEffect, useState } from "react";
import { View } from "react-native";

import { feelTap } from "@/lib/haptics";
import type { EditorSession } from "@/state/editor/session";

import { SymbolChoices } from "./SymbolChoices";
import { SymbolKey } from "./SymbolKey";

/** The key whose choices are shown, and the one that a finger points at. */
type Opened = { symbols: FiveWayKey; part?: KeyPart };

export function SymbolRow({ session }: { session: EditorSession }) {
  const [opened, setOpened] = useState<Opened>();
  const isOpen = opened !== undefined;
  useEffect(() => {
    if (!isOpen) return undefined;
    const { state } = session.view;
    return session.subscribe(() => session.view.state !== state && setOpened(undefined));
  }, [session, isOpen]);

  const type = (symbol: string) => {
    setOpened(undefined);
    feelTap();
    session.press((state) => typeText(state, symbol));
  };
  return (
    <View role="toolbar" aria-label="Symbols" className="flex-1 flex-row justify-center">
      {FIVE_WAY_KEYS.map((symbols, place) => (
        <View key={symbols.middle} className="max-w-20 flex-1">
          <SymbolKey
            symbols={symbols}
            isOpen={opened?.symbols === symbols}
            onOpen={(part) => setOpened({ symbols, part })}
            onClose={() => setOpened(undefined)}
            onType={type}
          />
          {opened?.symbols === symbols && (
            <SymbolChoices
              symbols={symbols}
              chosen={opened.part}
              edge={place === 0 ? "left" : place === FIVE_WAY_KEYS.length - 1 ? "right" : undefined}
              onType={type}
            />
          )}
        </View>
      ))}
    </View>
  );
}
