import { selectionSpan } from "@workbench/ruby-editor";
import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { IconButton } from "@/components/ui/Button";
import { classes } from "@/components/ui/class-names";
import { BackButton, Header } from "@/components/ui/Header";
import { Text } from "@/components/ui/Text";
import type { BarLayout } from "@/lib/editor/bar-layout";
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

import { FileTabs } from "../FileTabs";
import type { Exercise } from "../PinnedTask";
import { Hint } from "./Hint";
import { keepFocus } from "./keep-focus";
import { SearchBar } from "./SearchBar";
import { Tools } from "./Tools";

/** On a narrower screen the status lines are shortened, or they would be cut off. */
const NARROW_WIDTH = 360;

/** In pieces, between which the line may break. */
function placeOf({ state: { document, selection } }: EditorView, short: boolean): string[] {
  const { from, to } = selectionSpan(selection);
  const { row, column } = document.positionAt(selection.head);
  const rows = document.positionAt(to - 1).row - document.positionAt(from).row + 1;
  if (from < to) return short ? [counted(rows, "line")] : [`${counted(rows, "line")} `, "selected"];
  return short ? [`${row + 1}:${column + 1}`] : [`Ln ${row + 1}, `, `Col ${column + 1}`];
}

function Place({ session }: { session: EditorSession }) {
  const short = useWindowDimensions().width < NARROW_WIDTH;
  return (
    <View testID="editor-place" accessible className="min-w-0 flex-1 flex-row flex-wrap pl-1">
      {placeOf(usePaintedView(session), short).map((piece, index) => (
        <Text key={index} variant="meta" maxFontSizeMultiplier={1.2}>
          {piece}
        </Text>
      ))}
    </View>
  );
}

type ActionProps = { session: EditorSession; saves: boolean; runs: boolean };

function MainActions({ session, saves, runs }: ActionProps) {
  const dirty = useEditor(session, (view) => view.dirty);
  return (
    <View {...keepFocus} className="flex-row">
      {saves && (
        <View>
          <IconButton label="Save" icon="save" onPress={() => void save(session)} />
          {dirty && (
            <View
              className="absolute top-1 right-1 size-2.5 rounded-full bg-amber"
              style={{ pointerEvents: "none" }}
            />
          )}
        </View>
      )}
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

type Props = {
  session: EditorSession;
  file: FileEntry;
  layout: BarLayout;
  /** An exercise has a title of its own, and saves itself. */
  exercise?: Exercise;
};

function Title({ session, file, layout, exercise, actions }: Props & { actions: ReactNode }) {
  const short = useWindowDimensions().width < NARROW_WIDTH || layout.folded;
  const title = exercise?.title ?? file.name;
  const lines = useEditor(session, (view) => view.state.document.lineCount);
  const dirty = useEditor(session, (view) => view.dirty);
  const plain = useEditor(session, (view) => view.plain);
  const status = [
    !short && counted(lines, "line"),
    plain && "plain",
    !exercise && (dirty ? "unsaved" : "saved"),
  ]
    .filter(Boolean)
    .join(" · ");
  if (!layout.folded)
    return <Header title={title} subtitle={status} left={<BackButton />} right={actions} />;
  return (
    <View className={classes("min-w-0 pl-2", layout.inTopRow.hint ? "max-w-32" : "flex-1")}>
      <Text role="heading" variant="label" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {title}
      </Text>
      {status ? (
        <Text variant="meta" numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {status}
        </Text>
      ) : null}
    </View>
  );
}

/** The header over the toolbar, or both in one row where height is scarce. */
export function TopBars(props: Props) {
  const { session, file, layout, exercise } = props;
  const searching = useEditor(session, (view) => view.query !== null);
  const [restored, setRestored] = useState(searching);
  if (restored && !searching) setRestored(false);

  const { folded, inTopRow } = layout;
  const search = searching ? layout.search : undefined;
  const hasToolbar = !search || (folded && search === "below");
  const actions = <MainActions session={session} saves={!exercise} runs={file.kind === "ruby"} />;
  const title = <Title {...props} actions={actions} />;
  // Tools and SearchBar keep their place in the tree, since the keyboard changes the layout under them.
  return (
    <View>
      {!folded && title}
      {hasToolbar && (
        <View className="h-11 flex-row items-center px-3">
          {folded ? <BackButton /> : <Place session={session} />}
          {folded && !inTopRow.tabs && title}
          {inTopRow.tabs && (
            <View className="min-w-0 flex-[2]">
              <FileTabs shown={session} />
            </View>
          )}
          {inTopRow.hint && (
            <View className="min-w-0 flex-[3]">
              <Hint session={session} />
            </View>
          )}
          <Tools session={session} file={file} slots={layout.toolSlots} />
          {folded && actions}
        </View>
      )}
      {search && (
        <View className="flex-row px-3">
          {search === "inside" && <BackButton />}
          <SearchBar session={session} restored={restored} layout={layout} />
          {search === "inside" && actions}
        </View>
      )}
    </View>
  );
}
