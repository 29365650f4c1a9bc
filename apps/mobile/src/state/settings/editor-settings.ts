import { z } from "zod";

import { defaultCodeColours } from "@/constants/code-colours";

import { colour, eachOrDefault } from "./setting-shapes";

export const FONT_SIZES = { min: 10, max: 32 };

const on = z.boolean().catch(true);
const off = z.boolean().catch(false);

const theme = Object.fromEntries(
  Object.entries(defaultCodeColours).map(([kind, hex]) => [kind, colour(hex)]),
) as Record<keyof typeof defaultCodeColours, ReturnType<typeof colour>>;

/** The editor's part of the settings. */
export const editorSettingsShape = {
  fontSize: z.int().min(FONT_SIZES.min).max(FONT_SIZES.max).catch(14),
  theme: eachOrDefault(theme),
  wrapLinesOn: on,
  completionOn: on,
  pairSymbolsOn: on,
  pairs: eachOrDefault({
    parentheses: on,
    brackets: on,
    braces: on,
    doubleQuotes: on,
    singleQuotes: on,
    pipes: on,
    interpolation: on,
  }),
  predictSymbolsOn: on,
  autoEndOn: off,
  plainEditorOn: off,
  codeKeyboardOn: off,
};
