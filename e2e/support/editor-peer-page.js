import {
  autocompletion,
  closeBrackets,
  closeBracketsKeymap,
  completeAnyWord,
} from "@codemirror/autocomplete";
import { defaultKeymap, history } from "@codemirror/commands";
import {
  bracketMatching,
  defaultHighlightStyle,
  indentOnInput,
  StreamLanguage,
  syntaxHighlighting,
} from "@codemirror/language";
import { ruby } from "@codemirror/legacy-modes/mode/ruby";
import { EditorView, highlightActiveLine, keymap, lineNumbers } from "@codemirror/view";

export async function open(doc) {
  const start = performance.now();
  const extensions = [
    StreamLanguage.define(ruby),
    syntaxHighlighting(defaultHighlightStyle),
    EditorView.lineWrapping,
    lineNumbers(),
    highlightActiveLine(),
    bracketMatching(),
    closeBrackets(),
    indentOnInput(),
    history(),
    autocompletion({ override: [completeAnyWord], defaultKeymap: false }),
    keymap.of([...closeBracketsKeymap, ...defaultKeymap]),
    EditorView.theme({ "&": { height: "656px", fontSize: "14px" } }),
  ];
  new EditorView({ doc, extensions, parent: document.body }).focus();
  await new Promise((painted) => requestAnimationFrame(() => setTimeout(painted)));
  return performance.now() - start;
}
