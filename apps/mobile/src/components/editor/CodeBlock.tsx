import { highlight } from "@workbench/ruby-editor";
import { Text as NativeText } from "react-native";

import { Text } from "@/components/ui/Text";
import { Well } from "@/components/ui/Well";

import { useCodeTheme } from "./surface/use-code-theme";

/** A short piece of Ruby to read, in the editor's colours. */
export function CodeBlock({ code }: { code: string }) {
  const theme = useCodeTheme();
  return (
    <Well className="rounded-lg border border-line p-3">
      <Text selectable variant="code">
        {highlight(code.trimEnd()).map((runs, row) => (
          <NativeText key={row}>
            {row > 0 && "\n"}
            {runs.map(({ kind, text }, index) => (
              <NativeText key={index} style={{ color: theme[kind] }}>
                {text}
              </NativeText>
            ))}
          </NativeText>
        ))}
      </Text>
    </Well>
  );
}
