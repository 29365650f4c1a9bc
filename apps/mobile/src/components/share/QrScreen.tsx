import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { BackButton, Header } from "@/components/ui/Header";
import { MissingFile } from "@/components/ui/MissingFile";
import { Screen } from "@/components/ui/Screen";
import { isText } from "@/lib/files/entry";
import { byteLength, MAX_TEXT_BYTES } from "@/lib/files/text";
import { counted } from "@/lib/format";
import { MAX_QR_BYTES } from "@/lib/share/qr";
import { useFile } from "@/state/files/file-index";
import { qrSubject$, sizeOf, type ShareSubject } from "@/state/share/subject";
import { useText } from "@/state/share/use-text";

import { QrPanel } from "./QrPanel";
import { ShareInstead } from "./ShareInstead";

type Props = { subject: ShareSubject };

const ONLY_TEXT = "A QR code holds only text";

function TooLong({ subject, size }: Props & { size: number }) {
  return (
    <ShareInstead
      subject={subject}
      title="Too long for a QR code — share as file"
      message={`This is ${counted(size, "byte")}. A code holds up to ${counted(MAX_QR_BYTES, "byte")}.`}
    />
  );
}

/** The limit counts the text, so a file's BOM, line endings and encoding make no difference. */
function QrOfText({ subject }: Props) {
  const { text, error } = useText(subject);
  if (error) return <ShareInstead subject={subject} title={ONLY_TEXT} message={error} />;
  if (text === undefined) return null;
  const size = byteLength(text);
  if (size > MAX_QR_BYTES) return <TooLong subject={subject} size={size} />;
  if (size > 0) return <QrPanel name={subject.name} text={text} />;
  return (
    <EmptyState icon="qr" title="Nothing to put in a QR code" message="Write something first." />
  );
}

function QrOfSubject({ subject }: Props) {
  const mayBeText = "text" in subject || isText(subject);
  if (!mayBeText) return <ShareInstead subject={subject} title={ONLY_TEXT} />;
  const size = sizeOf(subject);
  if (size > MAX_TEXT_BYTES) return <TooLong subject={subject} size={size} />;
  return <QrOfText subject={subject} />;
}

export function QrScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const file = useFile(id);
  const [withoutFile] = useState(() => qrSubject$.peek().subject);
  const subject = id ? file : withoutFile;
  if (!subject) return <MissingFile title="QR code" />;
  return (
    <Screen>
      <Header title="QR code" subtitle={subject.name} left={<BackButton />} />
      <QrOfSubject subject={subject} />
    </Screen>
  );
}
