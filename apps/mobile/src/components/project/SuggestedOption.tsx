import { useSelector } from "@legendapp/state/react";
import type { Suggestion } from "@workbench/ruby-runtime/project";
import { useState } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import type { FileEntry } from "@/lib/files/entry";
import { setRunOptions, workingFolders } from "@/state/project/run-options";

import { RunOptionsSheet } from "./RunOptionsSheet";

type Props = { script: FileEntry; onRun: () => void };

function RunFromFolder({ script, path, onRun }: Props & { path: string }) {
  const folder = useSelector(
    () => workingFolders(script).find((each) => each.path === path)?.entry,
  );
  if (!folder) return null;
  const run = () => {
    setRunOptions(script.id, { folderId: folder.id });
    onRun();
  };
  return (
    <>
      <Text className="text-[13px]">
        The script looked for a path that starts in {folder.name}.
      </Text>
      <Chip label={`Run from ${folder.name}`} icon="folder" onPress={run} />
    </>
  );
}

function GiveArguments({ script, onRun }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Text className="text-[13px]">The script reads ARGV, and was given no arguments.</Text>
      <Chip label="Run options" icon="sliders" onPress={() => setOpen(true)} />
      {open && <RunOptionsSheet fileId={script.id} onRun={onRun} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Leads to the run option that may let the script get further. */
export function SuggestedOption({ suggestion, ...props }: Props & { suggestion: Suggestion }) {
  return (
    <View className="items-start pt-2">
      {suggestion.option === "args" ? (
        <GiveArguments {...props} />
      ) : (
        <RunFromFolder {...props} path={suggestion.folder} />
      )}
    </View>
  );
}
