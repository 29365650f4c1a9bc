import { useSelector } from "@legendapp/state/react";
import { tokenize } from "@workbench/ruby-editor";
import { View } from "react-native";

import { Well } from "@/components/ui/Well";
import { settings$ } from "@/state/settings/settings";

import { codeStyle } from "../surface/code-style";
import { CodeRow } from "../surface/CodeRow";
import { useCodeTheme } from "../surface/use-code-theme";

/** Has every kind of token, in lines that fit a small phone at the default size. */
const SAMPLE = tokenize(`# Greets a friend
def greet(name, times: 2)
  @seen = name =~ /\\w+/
  Kernel.puts "Hi" * times
end`);

/** It wraps and grows with the font, so put it below the control that sets the size. */
export function CodePreview({ className }: { className?: string }) {
  const fontSize = useSelector(settings$.fontSize);
  const theme = useCodeTheme();
  const style = codeStyle(fontSize);
  return (
    <Well className={className}>
      <View
        role="img"
        aria-label="Preview of the code's size and colours"
        testID="code-preview"
        className="p-3"
      >
        {SAMPLE.map(({ text, tokens }) => (
          <CodeRow key={text} text={text} tokens={tokens} theme={theme} style={style} />
        ))}
      </View>
    </Well>
  );
}
