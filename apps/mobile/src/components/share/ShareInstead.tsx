import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { IconName } from "@/components/ui/Icon";
import { shareAsFile } from "@/state/share/sharing";
import type { ShareSubject } from "@/state/share/subject";

type Props = { subject: ShareSubject; title: string; message?: string; icon?: IconName };

/** Says why something cannot be shown here, and offers it to another app. */
export function ShareInstead({ subject, icon = "qr", ...words }: Props) {
  return (
    <EmptyState icon={icon} {...words}>
      <Button
        label="Share file"
        icon="share"
        variant="primary"
        onPress={() => shareAsFile(subject)}
      />
    </EmptyState>
  );
}
