import { useSelector } from "@legendapp/state/react";
import { launchImageLibraryAsync } from "expo-image-picker";
import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { kindOf } from "@/lib/files/kinds";
import { parentOf } from "@/lib/files/paths";
import { explain, Refusal } from "@/lib/refusal";
import { importFile } from "@/state/files/file-actions";
import { useFiles } from "@/state/files/file-index";
import { notify } from "@/state/messages/notices";
import { backgroundImage } from "@/state/settings/appearance";
import { settings$ } from "@/state/settings/settings";

const PAGE_OF_IMAGES = 20;

/** The system's picker needs no permission. Its copy is temporary, so the photo goes into Files. */
async function pickPhoto(): Promise<string | undefined> {
  const photo = (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0];
  if (!photo) return undefined;
  const name = photo.fileName ?? `Background.${photo.uri.split(".").at(-1)}`;
  if (kindOf(name) !== "image") throw new Refusal("Choose a JPEG, PNG, HEIC, WebP or GIF image");
  return (await importFile("", { name, uri: photo.uri })).path;
}

function ImageSheet({ current, onClose }: { current?: string; onClose: () => void }) {
  const images = useFiles()
    .filter((entry) => entry.kind === "image")
    .sort((a, b) => b.modifiedAt - a.modifiedAt);
  const [shown, setShown] = useState(PAGE_OF_IMAGES);
  const choose = (path: string | null) => {
    settings$.backgroundImagePath.set(path);
    onClose();
  };
  const fromPhotos = () =>
    pickPhoto().then(
      (path) => path && choose(path),
      (error) => notify(explain(error, "Could not save"), "error"),
    );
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
