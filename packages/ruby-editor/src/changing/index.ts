export { replaceAll, replaceMatch } from "../search/replace.ts";
export { deleteSelection, duplicateLines, moveLinesDown, moveLinesUp } from "./lines.ts";
