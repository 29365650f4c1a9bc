import { colourRuns, type Token } from "@workbench/ruby-editor";
import { memo } from "react";
import { Text, type TextStyle } from "react-native";

import { highlightRuns, type Highlight, type Piece } from "@/lib/editor/highlights";

import { CODE_TEXT } from "./code-style";
import { TextRun } from "./TextRun";
import type { CodeTheme } from "./use-code-theme";

export const NO_TOKENS: readonly Token[] = [];
/** A line with more tokens than this is data rather than code, and too slow to colour. */
const MAX_TOKENS = 1000;

type Props = {
  text: string;
  tokens: readonly Token[];
  highlights?: readonly Highlight[];
  theme: CodeTheme;
  style: TextStyle;
};

const styleOf = ({ kind, background, underline }: Piece, theme: CodeTheme): TextStyle => ({
  ...(kind !== "plain" && { color: theme[kind] }),
  ...(background && { backgroundColor: background }),
  ...(underline && { textDecorationLine: "underline", textDecorationColor: underline }),
});

/** One line as one Text, so that the platform places and wraps its glyphs as it does the input's. */
function Row({ text, tokens, highlights = [], theme, style }: Props) {
  const runs = colourRuns(text, tokens.length > MAX_TOKENS ? NO_TOKENS : tokens);
  return (
    <Text
      testID="code-row"
      {...CODE_TEXT}
      style={style.color ? style : [style, { color: theme.plain }]}
    >
      {highlightRuns(runs, highlights).map((piece, index) =>
        piece.kind === "plain" && !piece.background ? (
          piece.text
        ) : (
          <TextRun key={index} style={styleOf(piece, theme)}>
            {piece.text}
          </TextRun>
        ),
      )}
    </Text>
  );
}

const sameValue = (a: unknown, b: unknown) => a === b || JSON.stringify(a) === JSON.stringify(b);

export const CodeRow = memo(
  Row,
  (a, b) =>
    a.text === b.text &&
    a.theme === b.theme &&
    a.style === b.style &&
    sameValue(a.tokens, b.tokens) &&
    sameValue(a.highlights, b.highlights),
);
