import { vi } from "vitest";

import type { WatchLink, WatchMessage, WatchStatus } from "@/lib/watch/messages";

const LINK_LIMIT_BYTES = 65_536;

/** A `WatchLink` for tests, with the watch's end in the test's hands. */
export class LocalWatch implements WatchLink {
  readonly received: WatchMessage[] = [];
  left?: WatchMessage;
  pairing: WatchStatus = "ready";
  private reachable = true;
  private phone?: { onMessage(message: unknown): void; onChange(): void };

  status = async () => this.pairing;

  async send(message: WatchMessage): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, 2));
    if (!this.reachable) throw new Error("Not reachable");
    const bytes = Buffer.from(Object.entries(message).flat().join());
    if (bytes.length > LINK_LIMIT_BYTES) throw new Error("Payload is too large");
    // Through UTF-8, as on the real link, where half a surrogate pair would be lost.
    this.received.push({ ...message, payload: Buffer.from(message.payload).toString() });
  }

  leave(message: WatchMessage): void {
    this.left = message;
  }

  listen(onMessage: (message: unknown) => void, onChange: () => void): () => void {
    this.phone = { onMessage, onChange };
    return () => (this.phone = undefined);
  }

  say(type: string, scriptId = "", payload: unknown = ""): void {
    this.phone?.onMessage({ type, scriptId, payload });
  }

  setReachable(reachable: boolean): void {
    this.reachable = reachable;
    this.phone?.onChange();
  }

  payloads = (type: WatchMessage["type"]) =>
    this.received.filter((message) => message.type === type).map(({ payload }) => payload);

  output = () => this.payloads("output").join("");

  /** Waits for the first message of a type, and returns its payload. */
  async hear(type: WatchMessage["type"]): Promise<string> {
    await vi.waitUntil(() => this.payloads(type).length > 0, { timeout: 40_000, interval: 10 });
    return this.payloads(type)[0];
  }
}
