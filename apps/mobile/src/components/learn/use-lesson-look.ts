import { useSelector } from "@legendapp/state/react";

import { useColour } from "@/components/ui/use-colour";
import type { LessonLook } from "@/lib/lessons/lesson-page";
import { palette$, textShadow$, wellPalette$ } from "@/state/settings/appearance";
import { settings$ } from "@/state/settings/settings";

function cssShadow(): string {
  const shadow = textShadow$.get();
  if (!shadow) return "none";
  const { width, height } = shadow.textShadowOffset;
  return `${width}px ${height}px ${shadow.textShadowRadius}px ${shadow.textShadowColor}`;
}

/** The user's colours and code size, for a page that cannot use the app's styles. */
export function useLessonLook(): LessonLook {
  const well = useColour("well");
  return useSelector(() => {
    const onWell = Object.entries(wellPalette$.get()).map(([name, hex]) => [`well-${name}`, hex]);
    return {
      colours: { ...palette$.get(), ...Object.fromEntries(onWell), well },
      theme: { ...settings$.theme.get() },
      fontSize: settings$.fontSize.get(),
      shadow: cssShadow(),
    };
  });
}
