import { LegendList } from "@legendapp/list/react-native";
import { useState } from "react";
import { View } from "react-native";

import { classes } from "@/components/ui/class-names";
import type { FileEntry } from "@/lib/files/entry";

import { FileRow } from "./FileRow";

const ROW_HEIGHT = 57;

/** How far each list was scrolled, by its name. */
const scrollOffsets = new Map<string, number>();

type Props = {
  /** A list opens where the last one of this name was left. */
  name: string;
  entries: FileEntry[];
};

function Rows({ name, entries }: Props) {
  const [initialOffset] = useState(() => scrollOffsets.get(name));
  return (
    <LegendList
      data={entries}
      extraData={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <View
          className={classes(
            "mx-4 overflow-hidden border-x border-b border-line bg-card",
            index === 0 && "rounded-t-[10px] border-t",
            index === entries.length - 1 && "rounded-b-[10px]",
          )}
        >
          <FileRow entry={item} />
        </View>
      )}
      estimatedItemSize={ROW_HEIGHT}
      initialScrollOffset={initialOffset}
      onScroll={({ nativeEvent }) => scrollOffsets.set(name, nativeEvent.contentOffset.y)}
      recycleItems
      maintainVisibleContentPosition={false}
      contentContainerStyle={{ paddingBottom: 16 }}
      style={{ flex: 1 }}
    />
  );
}

/** Looks like a `Group`, and draws only the rows that are in view. */
export function FileList(props: Props) {
  // In a browser a covered screen has no height. Its list would lose its place and draw every row.
  const [collapsed, setCollapsed] = useState(false);
  return (
    <View
      className="min-h-0 flex-1"
      onLayout={({ nativeEvent }) => setCollapsed(nativeEvent.layout.height === 0)}
    >
      {!collapsed && <Rows {...props} />}
    </View>
  );
}
