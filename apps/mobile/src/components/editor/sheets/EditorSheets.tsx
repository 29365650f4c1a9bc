import { useSelector } from "@legendapp/state/react";

import { NameSheet } from "@/components/files/NameSheet";
import { renameVariable } from "@/state/editor/rename";
import { closeEditorSheet, editorSheet$ } from "@/state/editor/sheets";

import { ReferenceSheet } from "./ReferenceSheet";

/** Stands once at the root, since the editor, an exercise and the prompt all open these. */
export function EditorSheets() {
  const sheet = useSelector(() => editorSheet$.get().sheet);
  if (!sheet) return null;
  const { session, name } = sheet;
  if (sheet.kind === "reference") {
    return <ReferenceSheet session={session} name={name} meanings={sheet.meanings} />;
  }
  return (
    <NameSheet
      title={`Rename ${name}`}
      label="New name"
      action="Rename"
      initial={name}
      autoFocus
      selectTextOnFocus
      onSubmit={async (newName) => {
        await renameVariable(session, sheet.offset, newName);
        closeEditorSheet();
      }}
      onClose={() => closeEditorSheet()}
    />
  );
}
