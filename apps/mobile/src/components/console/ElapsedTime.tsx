import { useEffect, useState } from "react";

import { Text } from "@/components/ui/Text";
import type { RunView } from "@/state/run/run-view";

export function ElapsedTime({ run: { startedAt, endedAt } }: { run: RunView }) {
  const [now, setNow] = useState(0);
  useEffect(() => {
    if (endedAt !== null) return;
    const timer = setInterval(() => setNow(Date.now()), 100);
    return () => clearInterval(timer);
  }, [endedAt]);
  if (startedAt === null) return null;
  const seconds = Math.max((endedAt ?? now) - startedAt, 0) / 1000;
  return (
    <Text testID="console-time" variant="meta">
      {seconds.toFixed(endedAt !== null && seconds < 1 ? 2 : 1)} s
    </Text>
  );
}
