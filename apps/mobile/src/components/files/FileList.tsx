import { LegendList } from "@legendapp/list/react-native";
import { View } from "react-native";

import { classes } from "@/components/ui/class-names";
import type { FileEntry } from "@/lib/files/entry";

import { FileRow } from "./FileRow";

const ROW_HEIGHT = 57;

type Props = { entries: FileEntry[]; onOpen?: (entry: FileEntry) => void };

/** Looks like a `Group`, and draws only the rows that are in view. */
export function FileList({ entries, onOpen }: Props) {
  return (
    <View className="min-h-0 flex-1">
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
            <FileRow entry={item} onOpen={onOpen} />
          </View>
        )}
        estimatedItemSize={ROW_HEIGHT}
        recycleItems
        maintainVisibleContentPosition={false}
        contentContainerStyle={{ paddingBottom: 16 }}
        style={{ flex: 1 }}
      />
    </View>
  );
}
