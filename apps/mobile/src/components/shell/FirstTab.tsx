import { Redirect } from "expo-router";

import { settings$ } from "@/state/settings";
import { visibleTabs } from "@/state/tabs";

export function FirstTab() {
  return <Redirect href={`/${visibleTabs(settings$.tabs.peek())[0]}`} />;
}
