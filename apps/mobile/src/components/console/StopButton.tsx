import { IconButton } from "@/components/ui/Button";
import type { RunSession } from "@/state/run/run-session";

type Props = { session: RunSession; variant: "primary" | "quiet" };

export function StopButton({ session, variant }: Props) {
  const stop = () => session.stop();
  return <IconButton label="Stop" icon="stop" filled variant={variant} onPress={stop} />;
}
