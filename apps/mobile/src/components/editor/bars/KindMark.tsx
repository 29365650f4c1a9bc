import type { SuggestionKind } from "@workbench/ruby-editor/completion";
import AtSign from "lucide-react-native/icons/at-sign";
import Box from "lucide-react-native/icons/box";
import File from "lucide-react-native/icons/file";
import KeyRound from "lucide-react-native/icons/key-round";
import Parentheses from "lucide-react-native/icons/parentheses";
import Tag from "lucide-react-native/icons/tag";
import Variable from "lucide-react-native/icons/variable";
import Zap from "lucide-react-native/icons/zap";
import { View } from "react-native";

const GLYPHS = {
  keyword: KeyRound,
  snippet: Zap,
  local: Variable,
  variable: AtSign,
  method: Parentheses,
  constant: Box,
  symbol: Tag,
  file: File,
};

/** On the code's own ground, since the user's code colours are chosen to read on that. */
export function KindMark({ kind, colour }: { kind: SuggestionKind; colour: string }) {
  const Glyph = GLYPHS[kind];
  return (
    <View
      aria-hidden
      className="-ml-1.5 size-[22px] items-center justify-center rounded-full bg-well"
    >
      <Glyph size={12} strokeWidth={2.4} color={colour} />
    </View>
  );
}
