import { EmptyState } from "./EmptyState";
import { BackButton, Header } from "./Header";
import { Screen } from "./Screen";

/** A whole screen, for when what it was opened on is gone. */
export function MissingFile({ title }: { title: string }) {
  return (
    <Screen>
      <Header title={title} left={<BackButton />} />
      <EmptyState icon="file" title="This is no longer here" message="Go back and open it again." />
    </Screen>
  );
}
