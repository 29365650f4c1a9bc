type Hold = { nativeEvent: Pick<Event, "type" | "target"> };

/** When a held finger lifts, a browser clicks whatever the hold has brought under it. */
export function cancelClick({ nativeEvent: { type, target } }: Hold): void {
  if (type !== "touchstart") return;
  target?.addEventListener("touchend", (lift) => lift.preventDefault(), { once: true });
}
