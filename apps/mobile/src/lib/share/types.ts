/** What leaves the app: a file of the user's, or bytes under a name that keeps the name rules. */
export type Outgoing = { name: string; path: string } | { name: string; bytes: Uint8Array };

/** Ways out of the app. Cancelling resolves like success, since Android does not tell them apart. */
export interface Sharer {
  shareFile(file: Outgoing): Promise<void>;
  /** For the apps that take a message but no file. Resolves to what to tell the user, if anything. */
  shareText(text: string): Promise<string | void>;
  mail(file: Outgoing, text?: string): Promise<void>;
  /** Resolves to where the image went. */
  saveImage(image: Outgoing): Promise<string>;
}
