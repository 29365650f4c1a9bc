import { useWindowDimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useInView } from "../use-in-view";
import { Bubbles } from "./Bubbles";
import { useTyping } from "./use-typing";
import { Waves } from "./Waves";

/** Stands still wherever nobody sees it, and while the keyboard is up, so typing has every frame. */
export function Motion({ animation }: { animation: "bubbles" | "waves" }) {
  const { width, height } = useWindowDimensions();
  const inView = useInView();
  const typing = useTyping();
  const reduced = useReducedMotion();
  const Shapes = animation === "bubbles" ? Bubbles : Waves;
  return <Shapes width={width} height={height} moving={inView && !typing && !reduced} />;
}
