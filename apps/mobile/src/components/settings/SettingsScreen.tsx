import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function SettingsScreen() {
  return (
    <Screen inTabs>
      <Header title="Settings" />
    </Screen>
  );
}
