import { useSelector } from "@legendapp/state/react";

import { useColour } from "@/components/ui/use-colour";
import type { LessonLook } from "@/lib/lessons/lesson-page";
import { palette$, wellPalette$ } from "@/state/appearance";
import { settings$ } from "@/state/settings";

/** The user's colours and code size, for a page that cannot use the app's styles. */
export function useLessonLook(): LessonLook {
  const well = useColour("well");
  return useSelector(() => {
    const onWell = Object.entries(wellPalette$.get()).map(([name, hex]) => [`well-${name}`, hex]);
    return {
      colours: { ...palette$.get(), ...Object.fromEntries(onWell), well },
      theme: { ...settings$.theme.get() },
      fontSize: settings$.fontSize.get(),
    };
  });
}
