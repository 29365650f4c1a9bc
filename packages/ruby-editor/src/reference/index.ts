export type { Entry } from "./entry.ts";
export { lookUp, TOPICS, type Meaning } from "./topics.ts";
