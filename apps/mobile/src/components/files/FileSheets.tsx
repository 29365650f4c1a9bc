import { useSelector } from "@legendapp/state/react";
import { usePathname } from "expo-router";
import { useEffect } from "react";

import { InstallGemSheet } from "@/components/gems/InstallGemSheet";
import { ShareSheet } from "@/components/share/ShareSheet";
import { fileSheet$ } from "@/state/files/file-browsing";
import { useFile } from "@/state/files/file-index";

import { ActionsSheet } from "./ActionsSheet";
import { ExtractSheet } from "./ExtractSheet";
import { MoveSheet } from "./MoveSheet";
import { RenameSheet } from "./RenameSheet";

const close = () => fileSheet$.set(null);

/** Shows the sheet that `showFileSheet` asked for, until the screen changes. It stands once, at the root. */
export function FileSheets() {
  const sheet = useSelector(fileSheet$);
  const entry = useFile(sheet?.id);
  const screen = usePathname();
  useEffect(() => () => void close(), [screen]);
  if (!sheet || !entry) return null;
  if (sheet.kind === "share") return <ShareSheet subject={entry} onClose={close} />;
  const sheets = {
    actions: ActionsSheet,
    rename: RenameSheet,
    move: MoveSheet,
    extract: ExtractSheet,
    install: InstallGemSheet,
  };
  const Shown = sheets[sheet.kind];
  return <Shown key={entry.id} entry={entry} onClose={close} />;
}
