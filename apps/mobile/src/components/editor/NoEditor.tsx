import { router } from "expo-router";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { BackButton, Header } from "@/components/ui/Header";

type Props = { title: string; reason?: string; fileId?: string };

/** Stands in for the editor while a file is read, or with the `reason` why it cannot be edited. */
export function NoEditor({ title, reason, fileId }: Props) {
  return (
    <>
      <Header title={title} left={<BackButton />} />
      {reason && (
        <EmptyState icon="warning" title="Cannot edit this file" message={reason}>
          {fileId && (
            <Button
              label="View"
              onPress={() => router.replace({ pathname: "/viewer", params: { id: fileId } })}
            />
          )}
        </EmptyState>
      )}
    </>
  );
}
