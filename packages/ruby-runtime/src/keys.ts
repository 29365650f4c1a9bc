/** What a terminal sends for the keys that are not characters. */
export const KEYS = {
  up: "\u001b[A",
  down: "\u001b[B",
  right: "\u001b[C",
  left: "\u001b[D",
  return: "\r",
  escape: "\u001b",
  backspace: "\u007f",
} as const;
