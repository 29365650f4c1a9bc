import { CodeColours } from "./settings/CodeColours";
import { CodePreview } from "./settings/CodePreview";
import { TypingSettings } from "./settings/TypingSettings";

/** The Editor group of the Settings tab. Every change applies at once, in open editors too. */
export function EditorSettings() {
  return <TypingSettings label="Editor" preview={<CodePreview />} colours={<CodeColours />} />;
}
