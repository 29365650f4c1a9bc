// The sheet's own input calls `TextInput.State.currentlyFocusedInput`, which the web lacks.
export { TextInput as SheetInput } from "react-native";
