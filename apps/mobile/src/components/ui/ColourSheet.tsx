import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { feelTap } from "@/lib/haptics";
import { hexColourSchema } from "@/state/settings/setting-shapes";

import { Button } from "./Button";
import { classes } from "./class-names";
import { Field } from "./Field";
import { Sheet } from "./Sheet";

/** A dot of one colour, as the mark of a row that opens a `ColourSheet`. */
export function Swatch({ colour, className }: { colour: string; className?: string }) {
  return (
    <View
      className={classes("size-6 rounded-full border border-ink/25", className)}
      style={{ backgroundColor: colour }}
    />
  );
}

/** `#RRGGBB` for six hex digits, with or without their `#`. */
const parseColour = (typed: string) =>
  hexColourSchema.safeParse(typed.trim().replace(/^#?/, "#").toUpperCase()).data;

type Props = {
  title: string;
  value: string;
  /** What Reset goes back to. */
  defaultValue: string;
  /** Each colour on offer, by its name. */
  swatches: Record<string, string>;
  /** Called at once with each choice, as `#RRGGBB`. */
  onChange: (colour: string) => void;
  onClose: () => void;
  /** A preview, shown above the swatches. */
  children?: ReactNode;
};

export function ColourSheet(props: Props) {
  const { title, value, defaultValue, swatches, onChange, onClose, children } = props;
  const [typed, setTyped] = useState<string | null>(null);
  const [finished, setFinished] = useState(false);
  const choose = (colour: string) => {
    feelTap();
    setTyped(null);
    onChange(colour);
  };
  const type = (text: string) => {
    setTyped(text);
    setFinished(text.trim().length >= 7);
    const colour = parseColour(text);
    if (colour) onChange(colour);
  };
  const wrong = typed !== null && finished && !parseColour(typed);

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap">
        {Object.entries(swatches).map(([name, colour]) => {
          const chosen = colour.toUpperCase() === value.toUpperCase();
          return (
            <Pressable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={chosen}
              onPress={() => choose(colour)}
              className="h-12 w-1/6 items-center justify-center active:opacity-60"
            >
              <View
                className={classes(
                  "rounded-full border-2 p-[3px]",
                  chosen ? "border-primary" : "border-transparent",
                )}
              >
                <Swatch colour={colour} className="size-8" />
              </View>
            </Pressable>
          );
        })}
      </View>
      <Field
        label="Hex colour"
        value={typed ?? value}
        onChangeText={type}
        onBlur={() => setFinished(true)}
        error={wrong ? "Use six digits from 0–9 and A–F, such as #5FA7FF" : undefined}
      />
      <Button label="Reset" icon="reset" onPress={() => choose(defaultValue)} />
    </Sheet>
  );
}
