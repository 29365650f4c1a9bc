import { useLocalSearchParams } from "expo-router";

import { EmptyState } from "@/components/ui/EmptyState";
import { BackButton, Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import type { FileEntry } from "@/lib/files/entry";
import { useFile } from "@/state/files/file-index";

import { Editor } from "./Editor";
import { useSession } from "./use-session";

function NoEditor({ title, reason }: { title: string; reason?: string }) {
  return (
    <>
      <Header title={title} left={<BackButton />} />
      {reason && <EmptyState icon="warning" title="Cannot edit this file" message={reason} />}
    </>
  );
}

function FileEditor({ file, line }: { file: FileEntry; line: number }) {
  const { session, refusal } = useSession(file);
  if (!session) return <NoEditor title={file.name} reason={refusal} />;
  return <Editor session={session} file={file} line={line} />;
}

/** The route's `id` names the file. With `line`, counted from 1, it opens there. */
export function EditorScreen() {
  const { id, line } = useLocalSearchParams<{ id: string; line?: string }>();
  const file = useFile(id);
  return (
    <Screen>
      {file ? (
        <FileEditor key={file.id} file={file} line={Math.floor(Number(line))} />
      ) : (
        <NoEditor title="Editor" reason="It is no longer in Files." />
      )}
    </Screen>
  );
}
