import { useSelector } from "@legendapp/state/react";
import { useEffect, useRef, useState, type ComponentRef } from "react";
import { ScrollView, View, type LayoutChangeEvent } from "react-native";

import { classes } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/Icon";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { joinPath, nameOf, parentOf } from "@/lib/files/paths";
import { closeSession } from "@/state/editor/open-files";
import type { EditorSession } from "@/state/editor/session";
import { showFile } from "@/state/editor/show-file";
import { latestTab, removeTab, tabSessions } from "@/state/editor/tabs";
import { fileById } from "@/state/files/file-index";

import { keepFocus } from "./bars/keep-focus";

/** The strip is 36 points high, to leave room for code. This makes its targets 44. */
const HIT_SLOP = { top: 4, bottom: 4 };
/** How much of the tab before the selected one stays in view. */
const PEEK = 120;

/** A file's name, with its folder if another tab has the same name. */
function labelOf(session: EditorSession): string {
  const file = fileById(session.fileId);
  if (!file) return "";
  const namesakes = tabSessions().filter(({ fileId }) => fileById(fileId)?.name === file.name);
  return namesakes.length > 1 ? joinPath(nameOf(parentOf(file.path)), file.name) : file.name;
}

/** The keyboard stays up if it was. */
function switchTab(from: EditorSession, to: EditorSession): void {
  if (from.view.focused) to.focus();
  void showFile(to.fileId);
}

async function closeTab(session: EditorSession, shown: EditorSession): Promise<void> {
  if (!(await removeTab(session))) return;
  const next = latestTab();
  // The screen closes its own file once it shows another.
  if (session !== shown) closeSession(session.fileId);
  else if (next) switchTab(session, next);
}

type TabProps = {
  session: EditorSession;
  shown: EditorSession;
  onLayout: (event: LayoutChangeEvent) => void;
};

function FileTab({ session, shown, onLayout }: TabProps) {
  const label = useSelector(() => labelOf(session));
  const dirty = useSelector(session.dirty$);
  const selected = session === shown;
  return (
    <View onLayout={onLayout} className="flex-row">
      {selected && (
        <View className="absolute inset-x-0 inset-y-1 rounded-lg border border-line bg-selected" />
      )}
      <Tappable
        role="tab"
        aria-label={label}
        aria-selected={selected}
        accessibilityHint={dirty ? "Has unsaved changes" : undefined}
        hitSlop={HIT_SLOP}
        onPress={() => switchTab(shown, session)}
        className="min-w-11 flex-row items-center gap-1.5 pl-3 active:opacity-60"
      >
        <Text
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.3}
          className={classes("max-w-40 text-[13px] font-semibold", !selected && "text-muted")}
        >
          {label}
        </Text>
        <View className={classes("size-1.5 rounded-full", dirty && "bg-amber")} />
      </Tappable>
      <Tappable
        role="button"
        aria-label={`Close ${label}`}
        hitSlop={HIT_SLOP}
        onPress={() => void closeTab(session, shown)}
        className="w-11 items-center justify-center active:opacity-60"
      >
        <Icon name="close" size={14} colour="muted" />
      </Tappable>
    </View>
  );
}

/** The open files, if there are several. `shown` is the one on screen. */
export function FileTabs({ shown }: { shown: EditorSession }) {
  const sessions = useSelector(tabSessions);
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  const [widths, setWidths] = useState<Record<string, number>>({});
  const left = sessions
    .slice(0, sessions.indexOf(shown))
    .reduce((sum, { fileId }) => sum + (widths[fileId] ?? 0), 0);
  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, left - PEEK), animated: false });
  }, [left]);

  if (sessions.length < 2) return null;
  return (
    <View {...keepFocus} className="h-9">
      <ScrollView
        ref={strip}
        horizontal
        role="tablist"
        aria-label="Open files"
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="px-3"
      >
        {sessions.map((session) => (
          <FileTab
            key={session.fileId}
            session={session}
            shown={shown}
            onLayout={({ nativeEvent: { layout } }) =>
              setWidths((known) => ({ ...known, [session.fileId]: layout.width }))
            }
          />
        ))}
      </ScrollView>
    </View>
  );
}
