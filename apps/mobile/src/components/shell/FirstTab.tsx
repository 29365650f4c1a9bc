import { Redirect } from "expo-router";

import { settings$, visibleTabs } from "@/state/settings";

export function FirstTab() {
  return <Redirect href={`/${visibleTabs(settings$.tabs.peek())[0]}`} />;
}
