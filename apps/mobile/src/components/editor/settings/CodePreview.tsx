import { useSelector } from "@legendapp/state/react";
import { tokenize } from "@workbench/ruby-editor";
import { ScrollView, View } from "react-native";

import { Well } from "@/components/ui/Well";
import { settings$ } from "@/state/settings/settings";

import { codeStyle } from "../surface/code-style";
import { CodeRow } from "../surface/CodeRow";
import { useCodeTheme } from "../surface/use-code-theme";

/** Has every kind of token. */
const SAMPLE = tokenize(`# Greets each friend
def greet(name, times: 2)
  @seen = name.match?(/\\w+/)
  puts "Hi, #{name}!" * times
end
Array.new(3) { greet :Ada }`);

/** Its height is fixed, so that the controls below stay under the thumb as the font grows. */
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
        className="h-[134px] overflow-hidden"
      >
        <ScrollView horizontal scrollEnabled={false} showsHorizontalScrollIndicator={false}>
          <View className="p-3">
            {SAMPLE.map(({ text, tokens }) => (
              <CodeRow key={text} text={text} tokens={tokens} theme={theme} style={style} />
            ))}
          </View>
        </ScrollView>
      </View>
    </Well>
  );
}
