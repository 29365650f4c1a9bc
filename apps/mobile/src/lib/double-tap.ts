/** Where and when a finger lifted, in points and milliseconds. */
export type Tap = { x: number; y: number; time: number };

const WINDOW_MS = 350;
const RADIUS = 20;

let firstTap: Tap | undefined;

/** Another tap at this place in the next moment will count as this one's second half. */
export function rememberTap(tap: Tap): void {
  firstTap = tap;
}

/** Typing between two taps shows that both were meant. */
export function forgetTap(): void {
  firstTap = undefined;
}

export function isSecondTap({ x, y, time }: Tap): boolean {
  if (!firstTap) return false;
  const distance = Math.hypot(x - firstTap.x, y - firstTap.y);
  return time - firstTap.time < WINDOW_MS && distance < RADIUS;
}
