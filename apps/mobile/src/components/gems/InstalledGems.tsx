import { useSelector } from "@legendapp/state/react";

import { IconButton } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import { Row } from "@/components/ui/Row";
import { installedGems, missingDependencies, type InstalledGem } from "@/state/project/gems";

import { confirmRemoveGem } from "./confirm-remove-gem";

function GemRow({ gem }: { gem: InstalledGem }) {
  const missing = useSelector(() => missingDependencies(gem).join(", "));
  const remove = () => void confirmRemoveGem(gem);
  return (
    <Row
      icon="gem"
      title={gem.name}
      subtitle={missing && `Needs ${missing}`}
      meta={gem.version}
      trailing={
        <IconButton label={`Remove ${gem.name}`} icon="trash" variant="quiet" onPress={remove} />
      }
    />
  );
}

/** Shows nothing until a gem is installed. */
export function InstalledGems() {
  const gems = useSelector(installedGems);
  if (gems.length === 0) return null;
  return (
    <Group label="Gems">
      {gems.map((gem) => (
        <GemRow key={gem.name} gem={gem} />
      ))}
    </Group>
  );
}
