import { CORNERS, partTowards, type FiveWayKey, type KeyPart } from "@workbench/ruby-editor/keys";
import { useEffect, useRef, useState } from "react";
import { Text, View, type GestureResponderEvent } from "react-native";

import { classes } from "@/components/ui/class-names";

import { flickTarget } from "./flick-target";

const HOLD_MS = 300;

const CORNER_PLACES = {
  topLeft: "left-1 top-0",
  topRight: "right-1 top-0",
  bottomLeft: "bottom-0 left-1",
  bottomRight: "bottom-0 right-1",
};

type Props = {
  symbols: FiveWayKey;
  /** Whether its choices are shown. */
  isOpen: boolean;
  onOpen: (pointedAt?: KeyPart) => void;
  onClose: () => void;
  onType: (symbol: string) => void;
};

/**
 * A tap types the middle and a flick a corner. Holding shows the choices, to slide to or to tap.
 * A screen reader has each corner as an action.
 */
export function SymbolKey({ symbols, isOpen, onOpen, onClose, onType }: Props) {
  const [pressed, setPressed] = useState<KeyPart>();
  const touch = useRef({ x: 0, y: 0, part: "middle" as KeyPart, isHeld: false });
  const holdTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(holdTimer.current), []);

  const partUnder = ({ nativeEvent }: GestureResponderEvent) =>
    partTowards(nativeEvent.pageX - touch.current.x, nativeEvent.pageY - touch.current.y);
  const begin = ({ nativeEvent }: GestureResponderEvent) => {
    touch.current = { x: nativeEvent.pageX, y: nativeEvent.pageY, part: "middle", isHeld: false };
    setPressed("middle");
    holdTimer.current = setTimeout(() => {
      touch.current.isHeld = true;
      onOpen(touch.current.part);
    }, HOLD_MS);
    // On Android this keeps native views from taking the gesture over.
    return true;
  };
  const move = (event: GestureResponderEvent) => {
    const part = partUnder(event);
    if (part === touch.current.part) return;
    touch.current.part = part;
    setPressed(part);
    if (touch.current.isHeld) onOpen(part);
  };
  const end = () => {
    clearTimeout(holdTimer.current);
    setPressed(undefined);
  };
  const release = (event: GestureResponderEvent) => {
    end();
    const part = partUnder(event);
    if (touch.current.isHeld && part === "middle") onOpen();
    else onType(symbols[part]);
  };

  return (
    <View
      accessible
      role="button"
      aria-label={symbols.middle}
      accessibilityActions={[
        { name: "activate", label: symbols.middle },
        ...CORNERS.map((name) => ({ name, label: symbols[name] })),
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onType(symbols[CORNERS.find((name) => name === nativeEvent.actionName) ?? "middle"])
      }
      {...flickTarget(isOpen, () => (isOpen ? onClose() : onOpen()))}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={move}
      onResponderRelease={release}
      onResponderTerminate={end}
      className="flex-1 px-0.5 pb-[3px] pt-px"
    >
      <View
        className={classes(
          "flex-1 items-center justify-center rounded-lg border border-line",
          pressed ? "bg-selected" : "bg-card",
        )}
      >
        <Text
          allowFontScaling={false}
          selectable={false}
          className="font-mono text-[19px] text-ink"
        >
          {symbols[pressed ?? "middle"]}
        </Text>
        {CORNERS.map((corner) => (
          <Text
            key={corner}
            allowFontScaling={false}
            selectable={false}
            className={classes(
              "absolute font-mono text-[11px] leading-[15px] text-muted",
              CORNER_PLACES[corner],
            )}
          >
            {symbols[corner]}
          </Text>
        ))}
      </View>
    </View>
  );
}
