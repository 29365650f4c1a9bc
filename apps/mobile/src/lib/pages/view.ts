import type { Ref } from "react";

import type { PageRequest } from "./messages";

export type PageSource = { uri: string } | { html: string };

export type PageStatus = {
  /** Where a site is now, after its links and redirects. */
  uri?: string;
  /** From 0 to 1. */
  progress: number;
  /** Within the view's own history. */
  canGoBack?: boolean;
  canGoForward?: boolean;
  /** Why the page is not shown, worded for the user. */
  failure?: string;
  /** In the browser build: the site may be framed, but its text cannot be reached. */
  unreadable?: boolean;
};

export type PageHandle = {
  /** Runs `answerRequest` in the page. The answer comes to `onMessage`. */
  ask(request: PageRequest): void;
  /** Only a phone's view of a site has a history of its own. */
  history?: {
    back(): void;
    forward(): void;
    reload(): void;
    /** False where it takes a new view to load this address. */
    open(uri: string): boolean;
  };
};

/** What the WebView and its iframe twin have in common. Give it a new `key` for a new site. */
export type PageViewProps = {
  ref?: Ref<PageHandle>;
  title: string;
  source: PageSource;
  /** What shows until the page paints a ground of its own. */
  background: string;
  onMessage: (message: unknown) => void;
  onStatus: (change: Partial<PageStatus>) => void;
  /** The page leads to an address, of any scheme, that this view does not load by itself. */
  onLink?: (address: string) => void;
};

export const UNREACHABLE = "The site did not answer. Check the address and your connection.";

export const httpFailure = (status: number) =>
  `The site answered with error ${status}. ${status < 500 ? "Check the address." : "Try again later."}`;
