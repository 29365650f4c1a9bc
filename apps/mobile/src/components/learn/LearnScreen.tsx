import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

export function LearnScreen() {
  return (
    <Screen inTabs>
      <Header title="Learn" />
    </Screen>
  );
}
