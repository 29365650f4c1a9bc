import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function BrowserScreen() {
  return (
    <Screen inTabs>
      <Header title="Browser" />
    </Screen>
  );
}
