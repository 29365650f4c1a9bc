import { Group } from "@/components/ui/Group";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { formatSize } from "@/lib/format";
import { hasUnsavedText } from "@/state/editor/open-files";
import { shareAsFile, shareAsText, shareByMail } from "@/state/share/sharing";
import { fitsMessage, sizeOf, type ShareSubject } from "@/state/share/subject";

export function ShareSheet({ subject, onClose }: { subject: ShareSubject; onClose: () => void }) {
  const sendWith = (send: (subject: ShareSubject) => Promise<void>) => () => {
    onClose();
    void send(subject);
  };
  const unsaved = "id" in subject && hasUnsavedText(subject.id);
  const subtitle = unsaved ? "With your unsaved changes" : formatSize(sizeOf(subject));
  return (
    <Sheet title={`Share ${subject.name}`} subtitle={subtitle} onClose={onClose}>
      <Group>
        <Row icon="share" title="Share file" onPress={sendWith(shareAsFile)} />
        {fitsMessage(subject) && (
          <Row
            icon="text"
            title="Share as text"
            subtitle="For chats and social networks"
            onPress={sendWith(shareAsText)}
          />
        )}
        <Row icon="mail" title="E-mail" onPress={sendWith(shareByMail)} />
      </Group>
    </Sheet>
  );
}
