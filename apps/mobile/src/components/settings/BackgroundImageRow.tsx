import { useSelector } from "@legendapp/state/react";
import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { parentOf } from "@/lib/files/paths";
import { explain } from "@/lib/refusal";
import { useFiles } from "@/state/files/file-index";
import { notify } from "@/state/messages/notices";
import { backgroundImage } from "@/state/settings/appearance";
import { importPhoto, setBackgroundImage } from "@/state/settings/background-image";

const PAGE_OF_IMAGES = 20;

const showFailure = (error: unknown) => notify(explain(error, "Could not save"), "error");

function ImageSheet({ current, onClose }: { current?: string; onClose: () => void }) {
  const images = useFiles()
    .filter((entry) => entry.kind === "image")
    .sort((a, b) => b.modifiedAt - a.modifiedAt);
  const [shown, setShown] = useState(PAGE_OF_IMAGES);
  const choose = (path: string | null) => setBackgroundImage(path).then(onClose, showFailure);
  async function fromPhotos() {
    const path = await importPhoto().catch(showFailure);
    if (path) await choose(path);
  }
  return (
    <Sheet title="Background image" onClose={onClose}>
      <Group>
        <Row
          icon="image"
          title="Choose a photo"
          subtitle="A copy is kept in Files"
          onPress={fromPhotos}
        />
        {current && <Row icon="close" title="No image" onPress={() => choose(null)} />}
      </Group>
      {images.length === 0 ? (
        <Text variant="note">Images that you keep in Files are offered here too.</Text>
      ) : (
        <Group label="From Files">
          {images.slice(0, shown).map(({ id, name, path }) => (
            <Row
              key={id}
              icon="image"
              title={name}
              meta={parentOf(path)}
              mark={path === current && <Icon name="check" colour="green" />}
              onPress={() => choose(path)}
            />
          ))}
        </Group>
      )}
      {images.length > shown && (
        <Button label="Show more" onPress={() => setShown(shown + PAGE_OF_IMAGES)} />
      )}
    </Sheet>
  );
}

export function BackgroundImageRow() {
  const image = useSelector(backgroundImage);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon="image"
        title="Background image"
        meta={image?.name ?? "None"}
        mark={<Icon name="chevronRight" colour="muted" />}
        onPress={() => setOpen(true)}
      />
      {open && <ImageSheet current={image?.path} onClose={() => setOpen(false)} />}
    </>
  );
}
