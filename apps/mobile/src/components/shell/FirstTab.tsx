import { Redirect } from "expo-router";

import { settings$ } from "@/state/settings/settings";
import { visibleTabs } from "@/state/settings/tabs";

export function FirstTab() {
  return <Redirect href={`/${visibleTabs(settings$.tabs.peek())[0]}`} />;
}
