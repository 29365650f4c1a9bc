import { selectionSpan } from "@workbench/ruby-editor";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { IconButton } from "@/components/ui/Button";
import { BackButton, Header } from "@/components/ui/Header";
import { Text } from "@/components/ui/Text";
import type { FileEntry } from "@/lib/files/entry";
import { counted } from "@/lib/format";
import { save } from "@/state/editor/file";
import { runFile } from "@/state/editor/running";
import {
  useEditor,
  usePaintedView,
  type EditorSession,
  type EditorView,
} from "@/state/editor/session";

import { Hint } from "./Hint";
import { keepFocus } from "./keep-focus";
import { SearchBar } from "./SearchBar";
import { Tools } from "./Tools";

/** On a narrower screen the status lines are shortened, or they would be cut off. */
const NARROW_WIDTH = 360;

function placeOf({ state: { document, selection } }: EditorView, short: boolean): string {
  const { from, to } = selectionSpan(selection);
  const { row, column } = document.positionAt(selection.head);
  const rows = document.positionAt(to - 1).row - document.positionAt(from).row + 1;
  if (from < to) return counted(rows, "line") + (short ? "" : " selected");
  return short ? `${row + 1}:${column + 1}` : `Ln ${row + 1}, Col ${column + 1}`;
}

function Place({ session, short }: { session: EditorSession; short: boolean }) {
  return (
    <Text testID="editor-place" variant="meta" numberOfLines={1} className="min-w-0 flex-1 pl-1">
      {placeOf(usePaintedView(session), short)}
    </Text>
  );
}

function MainActions({ session, runs }: { session: EditorSession; runs: boolean }) {
  const dirty = useEditor(session, (view) => view.dirty);
  return (
    <View {...keepFocus} className="flex-row">
      <View>
        <IconButton label="Save" icon="save" onPress={() => void save(session)} />
        {dirty && (
          <View
            className="absolute top-1 right-1 size-2.5 rounded-full bg-amber"
            style={{ pointerEvents: "none" }}
          />
        )}
      </View>
      {runs && (
        <IconButton
          label="Run"
          icon="play"
          filled
          variant="primary"
          onPress={() => runFile(session)}
        />
      )}
    </View>
  );
}

type Props = { session: EditorSession; file: FileEntry; compact: boolean };

/** The header over the toolbar, or both in one row where height is scarce. Search takes the toolbar's place. */
export function TopBars({ session, file, compact }: Props) {
  const searching = useEditor(session, (view) => view.query !== null);
  const short = useWindowDimensions().width < NARROW_WIDTH || compact;
  const status = useEditor(session, ({ state, dirty, plain }) =>
    [
      !short && counted(state.document.lineCount, "line"),
      plain && "plain",
      dirty ? "unsaved" : "saved",
    ]
      .filter(Boolean)
      .join(" · "),
  );
  const [restored, setRestored] = useState(searching);
  if (restored && !searching) setRestored(false);

  const actions = <MainActions session={session} runs={file.kind === "ruby"} />;
  return (
    <View>
      {!compact && (
        <Header title={file.name} subtitle={status} left={<BackButton />} right={actions} />
      )}
      <View className="h-11 flex-row items-center px-3">
        {compact && <BackButton />}
        {compact && !searching && (
          <View className="max-w-[200px] shrink pl-2">
            <Text role="heading" variant="label" numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {file.name}
            </Text>
            <Text variant="meta" numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {status}
            </Text>
          </View>
        )}
        {searching && <SearchBar session={session} restored={restored} />}
        {!searching && !compact && <Place session={session} short={short} />}
        {!searching && compact && (
          <View className="ml-4 min-w-0 flex-1">
            <Hint session={session} />
          </View>
        )}
        {!searching && <Tools session={session} name={file.name} />}
        {compact && actions}
      </View>
    </View>
  );
}
