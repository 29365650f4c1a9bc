import { useSelector } from "@legendapp/state/react";
import { useState } from "react";

import { FileRow } from "@/components/files/FileRow";
import { Group } from "@/components/ui/Group";
import { Row } from "@/components/ui/Row";
import { savedMaterials } from "@/state/browser/materials";

/** Few enough that the lessons stay in sight. */
const FIRST_SHOWN = 3;
const SHOWN_PER_TAP = 30;

export function SavedMaterials() {
  const materials = useSelector(savedMaterials);
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (materials.length === 0) return null;
  return (
    <Group label="Saved materials">
      {materials.slice(0, shown).map((entry) => (
        <FileRow key={entry.id} entry={entry} />
      ))}
      {materials.length > shown && (
        <Row
          icon="chevronDown"
          title="Show more"
          meta={`${materials.length - shown} older`}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </Group>
  );
}
