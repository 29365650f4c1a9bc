import { shiftLeft, shiftRight, toggleComment, type Command } from "@workbench/ruby-editor";
import {
  deleteSelection,
  duplicateLines,
  moveLinesDown,
  moveLinesUp,
} from "@workbench/ruby-editor/changing";

import { IconButton } from "@/components/ui/Button";
import type { IconName } from "@/components/ui/Icon";
import { feelTap } from "@/lib/haptics";
import { useEditor, type EditorSession } from "@/state/editor/session";

type Action = {
  label: string;
  icon: IconName;
  command: Command;
  repeatable?: boolean;
  onlyRuby?: boolean;
};

const ACTIONS: Action[] = [
  { label: "Shift lines left", icon: "shiftLeft", command: shiftLeft, repeatable: true },
  { label: "Shift lines right", icon: "shiftRight", command: shiftRight, repeatable: true },
  { label: "Comment lines", icon: "comment", command: toggleComment, onlyRuby: true },
  { label: "Move up", icon: "moveUp", command: moveLinesUp, repeatable: true },
  { label: "Move down", icon: "moveDown", command: moveLinesDown, repeatable: true },
  { label: "Duplicate", icon: "duplicate", command: duplicateLines },
  { label: "Delete", icon: "trash", command: deleteSelection },
];

/** What the chip bar offers while text is selected. */
export function SelectionActions({ session }: { session: EditorSession }) {
  const isRuby = useEditor(session, ({ state }) => state.options.language === "ruby");
  return (
    <>
      {ACTIONS.filter(({ onlyRuby }) => isRuby || !onlyRuby).map(
        ({ label, icon, command, repeatable }) => (
          <IconButton
            key={label}
            label={label}
            icon={icon}
            variant="quiet"
            className="h-auto"
            repeatable={repeatable}
            onPress={() => {
              feelTap();
              session.press(command);
            }}
          />
        ),
      )}
    </>
  );
}
