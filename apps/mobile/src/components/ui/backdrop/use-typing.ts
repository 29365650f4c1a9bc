import { useKeyboardState } from "react-native-keyboard-controller";

export const useTyping = () => useKeyboardState((keyboard) => keyboard.isVisible);
