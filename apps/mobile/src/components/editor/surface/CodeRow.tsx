import { colourRuns, type Token, type TokenKind } from "@workbench/ruby-editor";
import { memo } from "react";
import { Text, type TextStyle } from "react-native";

import { markRuns, type Mark } from "@/lib/editor/row-marks";

export type CodeTheme = Record<TokenKind, string>;

type Props = {
  text: string;
  tokens: readonly Token[];
  marks?: readonly Mark[];
  theme: CodeTheme;
  style: TextStyle;
};

/** One line as one Text, so that the platform places its glyphs just as it does the input's. */
function Row({ text, tokens, marks = [], theme, style }: Props) {
  return (
    <Text
      testID="code-row"
      allowFontScaling={false}
      selectable={false}
      style={[style, { color: theme.plain }]}
    >
      {markRuns(colourRuns(text, tokens), marks).map((piece, index) =>
        piece.kind === "plain" && !piece.background && !piece.underline ? (
          piece.text
        ) : (
          <Text
            key={index}
            style={{
              color: theme[piece.kind],
              backgroundColor: piece.background,
              ...(piece.underline && {
                textDecorationLine: "underline",
                textDecorationColor: piece.underline,
              }),
            }}
          >
            {piece.text}
          </Text>
        ),
      )}
    </Text>
  );
}

export const CodeRow = memo(
  Row,
  (a, b) =>
    a.text === b.text &&
    a.theme === b.theme &&
    a.style === b.style &&
    (a.tokens === b.tokens || JSON.stringify(a.tokens) === JSON.stringify(b.tokens)) &&
    JSON.stringify(a.marks) === JSON.stringify(b.marks),
);
