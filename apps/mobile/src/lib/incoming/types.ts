/** Something from outside the app: a file at an address, or text. */
export type Incoming = { name: string; uri: string } | { name: string; text: string };

/** What arrived, and a way to drop the temporary copies once they are imported. */
export type Delivery = { items: Incoming[]; release(): void };
