import type { FileEntry } from "@/lib/files/entry";
import { EDITOR_CONSOLE } from "@/state/editor/session";

import { Editor } from "./Editor";
import { NoEditor } from "./NoEditor";
import type { Exercise } from "./PinnedTask";
import { useSession } from "./use-session";

type Props = { file: FileEntry; exercise?: Exercise };

/** Opens a file and shows its editor. As an `exercise` it saves itself and has no tabs. */
export function FileEditor({ file: wanted, exercise }: Props) {
  const { file, session, refusal } = useSession(wanted, exercise?.owner ?? EDITOR_CONSOLE);
  if (!session)
    return <NoEditor title={exercise?.title ?? file.name} reason={refusal} fileId={file.id} />;
  return <Editor session={session} file={file} exercise={exercise} />;
}
