import { Screen } from "@/components/ui/Screen";

import { Browser } from "./Browser";

export function BrowserScreen() {
  return (
    <Screen inTabs>
      <Browser first={{ kind: "start" }} />
    </Screen>
  );
}
