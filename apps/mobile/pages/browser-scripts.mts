import { answerRequest } from "./scripts/answer-request.mts";
import { createEmbedder } from "./scripts/embed-resources.mts";
import { fallbackStyle } from "./scripts/fallback-style.mts";
import { reportBlank } from "./scripts/report-blank.mts";
import { noteShadowRoots, shadowRootOf } from "./scripts/shadow-roots.mts";
import { snapshotPage } from "./scripts/snapshot-page.mts";
import { watchLinks } from "./scripts/watch-links.mts";

const calledByAnswer = [snapshotPage, createEmbedder, fallbackStyle, shadowRootOf];

/** The source of each function that the Browser runs in a page, with the functions that it calls. */
export const browserScripts = {
  answerRequest: `(request) => { ${calledByAnswer.join("\n")} return (${answerRequest})(request) }`,
  noteShadowRoots: String(noteShadowRoots),
  reportBlank: String(reportBlank),
  watchLinks: String(watchLinks),
};
