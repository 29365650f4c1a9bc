import { useSelector } from "@legendapp/state/react";
import { useState } from "react";
import { View } from "react-native";

import { RunOptionsSheet } from "@/components/project/RunOptionsSheet";
import { ShareSheet } from "@/components/share/ShareSheet";
import { showQr } from "@/components/share/show-qr";
import { IconButton } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import type { IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import type { FileEntry } from "@/lib/files/entry";
import { runFile, runSelection, stepThrough } from "@/state/editor/running";
import { openSearch } from "@/state/editor/search";
import type { EditorSession } from "@/state/editor/session";
import { hasLastConsole, showLastConsole } from "@/state/run/show-console";

import { TypingSettings } from "../settings/TypingSettings";
import { keepFocus } from "./keep-focus";

type Tool = { label: string; icon: IconName; onPress: () => void; hidden?: boolean };
type Props = { session: EditorSession; file: FileEntry; slots: number };

const shown = (tools: Tool[]) => tools.filter(({ hidden }) => !hidden);

/** The toolbar, in at most `slots` buttons. The last opens a sheet with the tools that did not fit. */
export function Tools({ session, file, slots }: Props) {
  const [sheet, setSheet] = useState<"options" | "runOptions" | "share">();
  const lastConsole = useSelector(hasLastConsole);
  const open = (which: typeof sheet) => {
    session.keyboard?.hide();
    setSheet(which);
  };
  const close = () => setSheet(undefined);
  const makeQr = () => {
    session.keyboard?.hide();
    showQr(file);
  };

  const isText = file.kind !== "ruby";
  const tools = shown([
    { label: "Search", icon: "search", onPress: () => openSearch(session) },
    { label: "Run selection", icon: "runSelection", onPress: () => runSelection(session) },
    { label: "Share", icon: "share", onPress: () => open("share") },
    { label: "QR", icon: "qr", onPress: makeQr },
    {
      label: "Step through",
      icon: "stepThrough",
      onPress: () => stepThrough(session),
      hidden: isText,
    },
  ]);
  const listed = shown([
    ...tools.slice(slots - 1),
    { label: "Run options", icon: "sliders", onPress: () => open("runOptions"), hidden: isText },
    { label: "Last console", icon: "history", onPress: showLastConsole, hidden: !lastConsole },
  ]);
  return (
    <>
      <View {...keepFocus} className="flex-row">
        {tools.slice(0, slots - 1).map(({ label, icon, onPress }) => (
          <IconButton key={label} label={label} icon={icon} variant="quiet" onPress={onPress} />
        ))}
        <IconButton
          label="Editor options"
          icon="more"
          variant="quiet"
          onPress={() => open("options")}
        />
      </View>
      {sheet === "share" && <ShareSheet subject={file} onClose={close} />}
      {sheet === "runOptions" && (
        <RunOptionsSheet fileId={file.id} onRun={() => runFile(session)} onClose={close} />
      )}
      {sheet === "options" && (
        <Sheet title="Editor options" onClose={close}>
          {listed.length > 0 && (
            <Group>
              {listed.map(({ label, icon, onPress }) => (
                <Row
                  key={label}
                  title={label}
                  icon={icon}
                  onPress={() => {
                    close();
                    onPress();
                  }}
                />
              ))}
            </Group>
          )}
          <TypingSettings />
        </Sheet>
      )}
    </>
  );
}
