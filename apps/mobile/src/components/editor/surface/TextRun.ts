/** A stretch of one style inside a Text. */
export { Text as TextRun } from "react-native";
