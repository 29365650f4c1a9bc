import { expect, onTestFinished, test, vi } from "vitest";

import { Stopped, StopToken } from "../sandbox/worker/stop-token.ts";

test.each(["blob:a", "blob:b"])("Stop is noticed though %s outlives its revocation", (alive) => {
  vi.useFakeTimers();
  vi.stubGlobal(
    "XMLHttpRequest",
    class {
      status = 0;
      open = (_method: string, url: string) => (this.status = url === alive ? 200 : 0);
      send() {}
    },
  );
  onTestFinished(() => void vi.useRealTimers().unstubAllGlobals());
  const token = new StopToken(["blob:a", "blob:b"]);
  token.arm();
  const check = () => {
    vi.advanceTimersByTime(50);
    token.throwIfRevoked();
  };
  expect(() => [check(), check()]).toThrow(Stopped);
});
