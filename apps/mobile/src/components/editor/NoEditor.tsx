import { EmptyState } from "@/components/ui/EmptyState";
import { BackButton, Header } from "@/components/ui/Header";

/** Stands in for the editor while a file is read, or with the `reason` why it cannot be edited. */
export function NoEditor({ title, reason }: { title: string; reason?: string }) {
  return (
    <>
      <Header title={title} left={<BackButton />} />
      {reason && <EmptyState icon="warning" title="Cannot edit this file" message={reason} />}
    </>
  );
}
