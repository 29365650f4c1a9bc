import { computed, observable } from "@legendapp/state";

import {
  MAX_WATCH_SCRIPTS,
  watchMessageSchema,
  type WatchLink,
  type WatchMessage,
  type WatchStatus,
} from "@/lib/watch/messages";

import { allFiles } from "../files/file-index";
import { WatchRun } from "./watch-run";

export const watchStatus$ = observable<WatchStatus>("unpaired");

/** The scripts marked "On watch", by name. Tracked inside a Legend selector. */
export const watchScripts = () =>
  allFiles()
    .filter((entry) => entry.onWatch && entry.kind === "ruby")
    .sort((a, b) => a.name.localeCompare(b.name));

const list$ = computed(() =>
  JSON.stringify(
    watchScripts()
      .slice(0, MAX_WATCH_SCRIPTS)
      .map(({ id, name }) => ({ id, name })),
  ),
);

const listMessage = (): WatchMessage => ({ type: "syncList", scriptId: "", payload: list$.get() });

/** Resolves to whether the watch has the list now. If not, a paired one gets it when its app opens. */
export async function syncWatch(link: WatchLink): Promise<boolean> {
  watchStatus$.set(await link.status());
  if (watchStatus$.peek() !== "ready") return false;
  link.leave(listMessage());
  return link.send(listMessage()).then(
    () => true,
    () => false,
  );
}

/** Answers the watch and keeps its list current, until the returned function is called. */
export function serveWatch(link: WatchLink, appIsOpen: () => boolean): () => void {
  let run: WatchRun | undefined;
  const catchUp = () => {
    void syncWatch(link);
    void run?.outbox.flush();
  };

  async function handle({ type, scriptId, payload }: WatchMessage): Promise<void> {
    if (type === "syncList") return catchUp();
    if (type === "run") {
      await run?.abandon();
      run = new WatchRun(link, scriptId);
      return run.start(appIsOpen());
    }
    if (run?.outbox.scriptId !== scriptId) return;
    if (type === "input") run.answer(payload);
    else if (type === "done" && payload === "eof") run.endInput();
    else if (type === "done") await run.abandon();
  }

  // One message at a time, so that a Stop which follows a Run closely finds that run started.
  let queue = Promise.resolve();
  const stopListening = link.listen((received) => {
    const message = watchMessageSchema.safeParse(received).data;
    if (message) queue = queue.then(() => handle(message));
  }, catchUp);
  const stopWatchingList = list$.onChange(catchUp);
  catchUp();
  return () => {
    stopListening();
    stopWatchingList();
    void run?.abandon();
  };
}
