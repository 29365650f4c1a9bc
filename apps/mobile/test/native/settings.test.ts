import { writeRecord } from "@/lib/records";
import { counterSchema } from "@/state/settings/counter";
import { settings$, settingsSchema, type Settings } from "@/state/settings/settings";
import { moveTab, showTab, visibleTabs } from "@/state/settings/tabs";
import { stored } from "@/state/stored";

const defaults = settingsSchema.parse({});
const tabs = (...shown: boolean[]) =>
  defaults.tabs.map((tab, at) => ({ ...tab, visible: shown[at] }));

const chosen: Settings = {
  ...defaults,
  fontSize: 24,
  backgroundColor: "#0F1C33",
  backgroundImagePath: "a.png",
  backgroundAnimation: "waves",
  textColor: "#FFD98A",
  textShadow: true,
  screenTransition: "fade",
  tabs: tabs(true, false, true, true),
  voiceOn: true,
};

/** The settings that the next start reads from this record. */
function afterRestart(record: unknown) {
  writeRecord("settings", record);
  return stored("settings", settingsSchema).peek();
}

test.each<[keyof Settings, unknown]>([
  ["fontSize", 99],
  ["backgroundColor", "red"],
  ["backgroundImagePath", 7],
  ["backgroundAnimation", "snow"],
  ["textColor", "#FFF"],
  ["textShadow", "yes"],
  ["screenTransition", null],
  ["voiceOn", undefined],
  ["tabs", tabs(true, true, true, false)],
  ["tabs", tabs(false, false, false, true)],
  ["tabs", defaults.tabs.slice(1)],
  ["tabs", defaults.tabs.map((tab) => ({ ...tab, id: "settings" }))],
])("a bad %s resets only itself", (key, bad) => {
  expect(afterRestart({ ...chosen, [key]: bad })).toEqual({ ...chosen, [key]: defaults[key] });
});

test("a record that is no object gives the defaults", () => {
  expect(afterRestart("{")).toEqual(defaults);
});

test("Settings and one other tab always stay", () => {
  settings$.tabs.set(tabs(true, true, true, true));
  for (const id of ["settings", "files", "learn", "browser"] as const) showTab(id, false);
  expect(visibleTabs(settings$.tabs.peek())).toEqual(["browser", "settings"]);
});

test("a hidden tab keeps its place", () => {
  settings$.tabs.set(tabs(true, false, true, true));
  moveTab("learn", 3);
  moveTab("browser", 0);
  showTab("learn", true);
  expect(visibleTabs(settings$.tabs.peek())).toEqual(["browser", "files", "settings", "learn"]);
});

test("a stored count outside the range starts again from 0", () => {
  const read = (value: number) => counterSchema.parse({ value }).value;
  expect([-100_000, -99_999, 1.5, 99_999, 100_000].map(read)).toEqual([0, -99_999, 0, 99_999, 0]);
});
