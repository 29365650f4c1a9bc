/** An error whose message is written for the user. */
export class Refusal extends Error {}

/** What to tell the user about an error: a refusal's own words, else the fallback. */
export const explain = (error: unknown, fallback: string) =>
  error instanceof Refusal ? error.message : fallback;
