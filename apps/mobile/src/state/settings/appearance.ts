import { computed } from "@legendapp/state";

import { isLight } from "@/lib/appearance/colour";
import { DEFAULT_BACKGROUND, paletteFor, SHOW_THROUGH } from "@/lib/appearance/palette";
import type { FileEntry } from "@/lib/files/entry";

import { fileAt } from "../files/file-index";
import { appearanceSchema, settings$ } from "./settings";

/** The background picture, unless it has been deleted. Tracked inside a Legend selector. */
export function backgroundImage(): FileEntry | undefined {
  const path = settings$.backgroundImagePath.get();
  if (path === null) return undefined;
  const entry = fileAt(path);
  return entry?.kind === "image" ? entry : undefined;
}

export const showThrough$ = computed(() => {
  if (backgroundImage()) return SHOW_THROUGH.image;
  return SHOW_THROUGH[settings$.backgroundAnimation.get() === "none" ? "nothing" : "animation"];
});

export const palette$ = computed(() =>
  paletteFor(settings$.backgroundColor.get(), settings$.textColor.get(), showThrough$.get()),
);

/** A faint copy of the text's own colour, since a black shadow would not show on a dark page. */
export const textShadow$ = computed(() =>
  settings$.textShadow.get()
    ? {
        textShadowColor: `${palette$.ink.get()}47`,
        textShadowOffset: { width: 1, height: 2 },
        textShadowRadius: 2,
      }
    : null,
);

export const isLightLook = () => isLight(settings$.backgroundColor.get());

/** For what stands on the code well, which is dark whatever the background is. */
export const wellPalette$ = computed(() =>
  paletteFor(DEFAULT_BACKGROUND, settings$.textColor.get()),
);

export const resetAppearance = () => settings$.assign(appearanceSchema.parse({}));
