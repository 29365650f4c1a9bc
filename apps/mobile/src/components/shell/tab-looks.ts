import type { IconName } from "@/components/ui/Icon";
import type { TabId } from "@/state/settings/settings";

export const tabLooks: Record<TabId, { title: string; icon: IconName }> = {
  files: { title: "Files", icon: "folder" },
  learn: { title: "Learn", icon: "learn" },
  browser: { title: "Browser", icon: "browser" },
  settings: { title: "Settings", icon: "settings" },
};
