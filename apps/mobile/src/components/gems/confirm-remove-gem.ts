import { notify } from "@/state/messages/notices";
import { ask } from "@/state/messages/questions";
import { removeGem, type InstalledGem } from "@/state/project/gems";

export async function confirmRemoveGem({ name }: InstalledGem): Promise<void> {
  const agreed = await ask({
    title: `Remove ${name}?`,
    message: "Scripts that require it will fail until you install it again.",
    choices: [{ label: "Remove", destructive: true }],
  });
  if (agreed) await removeGem(name).catch(() => notify(`Could not remove ${name}`, "error"));
}
