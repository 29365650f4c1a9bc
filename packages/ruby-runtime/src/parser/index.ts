export type { Answer, Question } from "./messages.ts";
