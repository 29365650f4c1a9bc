export { acceptSuggestion } from "./accept.ts";
export { hintFor } from "./hint.ts";
export { suggestionsFor } from "./suggest.ts";
export type { Suggestion, SuggestionKind } from "./suggestion.ts";
