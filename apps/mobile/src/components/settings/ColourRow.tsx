import { useSelector } from "@legendapp/state/react";
import { useState } from "react";

import { ColourSheet, Swatch } from "@/components/ui/ColourSheet";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { backgroundSwatches, textSwatches } from "@/constants/appearance-swatches";
import { DEFAULT_BACKGROUND, DEFAULT_TEXT } from "@/lib/appearance/palette";
import { palette$ } from "@/state/settings/appearance";
import { settings$ } from "@/state/settings/settings";

const COLOURS = {
  backgroundColor: {
    title: "Background colour",
    icon: "colour",
    token: "page",
    defaultValue: DEFAULT_BACKGROUND,
    swatches: backgroundSwatches,
  },
  textColor: {
    title: "Text colour",
    icon: "text",
    token: "ink",
    defaultValue: DEFAULT_TEXT,
    swatches: textSwatches,
  },
} as const;

export function ColourRow({ setting }: { setting: keyof typeof COLOURS }) {
  const { title, icon, token, defaultValue, swatches } = COLOURS[setting];
  const [open, setOpen] = useState(false);
  const chosen = useSelector(() => settings$[setting].get().toUpperCase());
  const shown = useSelector(() => palette$[token].get().toUpperCase());
  const adjusted = shown === chosen ? undefined : `Shown as ${shown}, to keep text readable`;
  return (
    <>
      <Row
        icon={icon}
        title={title}
        subtitle={adjusted}
        aria-label={`${title}, ${chosen}`}
        mark={<Swatch colour={shown} />}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ColourSheet
          title={title}
          value={chosen}
          defaultValue={defaultValue}
          swatches={swatches}
          onChange={(colour) => settings$[setting].set(colour)}
          onClose={() => setOpen(false)}
        >
          <Text variant="note">{adjusted ?? "Code keeps its own colours and its dark ground"}</Text>
        </ColourSheet>
      )}
    </>
  );
}
