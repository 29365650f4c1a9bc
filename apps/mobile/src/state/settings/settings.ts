import { z } from "zod";

import { DEFAULT_BACKGROUND, DEFAULT_TEXT } from "@/lib/appearance/palette";

import { stored } from "../stored";
import { editorSettingsShape } from "./editor-settings";
import { colour, eachOrDefault } from "./setting-shapes";

export const tabIds = ["files", "learn", "browser", "settings"] as const;
export type TabId = (typeof tabIds)[number];

export const MIN_VISIBLE_TABS = 2;

const tabsSchema = z
  .array(z.object({ id: z.enum(tabIds), visible: z.boolean(), order: z.int() }))
  .length(tabIds.length)
  .refine((tabs) => tabIds.every((id) => tabs.some((tab) => tab.id === id)))
  .refine((tabs) => tabs.some((tab) => tab.id === "settings" && tab.visible))
  .refine((tabs) => tabs.filter((tab) => tab.visible).length >= MIN_VISIBLE_TABS);

export const appearanceSchema = z.object({
  backgroundColor: colour(DEFAULT_BACKGROUND),
  backgroundImagePath: z.string().nullable().catch(null),
  backgroundAnimation: z.enum(["none", "bubbles", "waves"]).catch("none"),
  textColor: colour(DEFAULT_TEXT),
  textShadow: z.boolean().catch(false),
  screenTransition: z.enum(["none", "slide", "fade"]).catch("slide"),
});

export const settingsSchema = eachOrDefault({
  ...editorSettingsShape,
  ...appearanceSchema.shape,
  tabs: tabsSchema.catch(() => tabIds.map((id, order) => ({ id, visible: true, order }))),
  voiceOn: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const settings$ = stored("settings", settingsSchema);
