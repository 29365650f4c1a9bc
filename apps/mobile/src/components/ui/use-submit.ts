import { useRef, useState } from "react";

import { explain } from "@/lib/refusal";

/** Runs a sheet's action once however often it is tapped, and keeps the reason that it failed. */
export function useSubmit(action: () => Promise<unknown>, failure = "Could not save") {
  const [error, setError] = useState<string>();
  const pending = useRef(false);
  function submit(): void {
    if (pending.current) return;
    pending.current = true;
    setError(undefined);
    void action()
      .catch((reason) => setError(explain(reason, failure)))
      .finally(() => (pending.current = false));
  }
  return { submit, error, clearError: () => setError(undefined) };
}
