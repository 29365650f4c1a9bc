import { useState, type ComponentType } from "react";

import { kindLooks } from "@/components/files/file-looks";
import { editFile } from "@/components/files/open-file";
import { useCanEdit } from "@/components/files/use-can-edit";
import { ShareInstead } from "@/components/share/ShareInstead";
import { Button } from "@/components/ui/Button";
import { Well } from "@/components/ui/Well";
import { isText, type FileEntry } from "@/lib/files/entry";
import type { FileKind } from "@/lib/files/kinds";
import { useFileUri } from "@/state/files/use-file-uri";
import { useText } from "@/state/share/use-text";

import { AudioPlayer } from "./AudioPlayer";
import { PdfPages } from "./PdfPages";
import { Picture } from "./Picture";
import { TextLines } from "./TextLines";
import type { MediaProps } from "./types";
import { VideoPlayer } from "./VideoPlayer";

type Props = { entry: FileEntry };

const MEDIA: Partial<Record<FileKind, ComponentType<MediaProps>>> = {
  pdf: PdfPages,
  image: Picture,
  audio: AudioPlayer,
  video: VideoPlayer,
};

const DAMAGED = "It is damaged, or in a format that this device cannot show.";

function Unsupported({ entry }: Props) {
  const { icon } = kindLooks[entry.kind];
  return <ShareInstead subject={entry} icon={icon} title="Preview not supported, share to open" />;
}

function Failed({ entry, reason }: Props & { reason: string }) {
  return (
    <ShareInstead
      subject={entry}
      icon="warning"
      title="Could not open this file"
      message={reason}
    />
  );
}

function MediaPreview({ entry, Media }: Props & { Media: ComponentType<MediaProps> }) {
  const uri = useFileUri(entry);
  const [failure, setFailure] = useState<string>();
  if (failure || uri === null) return <Failed entry={entry} reason={failure ?? DAMAGED} />;
  if (!uri) return null;
  return <Media uri={uri} name={entry.name} onFail={(reason) => setFailure(reason ?? DAMAGED)} />;
}

function TextPreview({ entry }: Props) {
  const { text, error } = useText(entry);
  const editable = useCanEdit(entry);
  if (text !== undefined) {
    return (
      <Well className="min-h-0 flex-1 border-t border-line">
        <TextLines text={text} />
        {editable && (
          <Button
            label="Edit"
            icon="rename"
            variant="primary"
            className="absolute right-4 bottom-4 rounded-full"
            onPress={() => editFile(entry)}
          />
        )}
      </Well>
    );
  }
  if (!error) return null;
  return isText(entry) ? <Failed entry={entry} reason={error} /> : <Unsupported entry={entry} />;
}

/** A file of an unknown kind is shown if it turns out to be text. */
export function Preview({ entry }: Props) {
  const Media = MEDIA[entry.kind];
  if (Media) return <MediaPreview entry={entry} Media={Media} />;
  if (isText(entry) || entry.kind === "other") return <TextPreview entry={entry} />;
  return <Unsupported entry={entry} />;
}
