import { MIN_VISIBLE_TABS, settings$, type Settings, type TabId } from "./settings";

type Tabs = Settings["tabs"];

export const inOrder = (tabs: Tabs) => [...tabs].sort((a, b) => a.order - b.order);

export const visibleTabs = (tabs: Tabs): TabId[] =>
  inOrder(tabs)
    .filter((tab) => tab.visible)
    .map((tab) => tab.id);

/** Why a tab cannot be hidden, if it cannot. */
export function whyShown(tabs: Tabs, id: TabId): string | undefined {
  if (id === "settings") return "Always shown";
  const shown = visibleTabs(tabs);
  if (shown.includes(id) && shown.length <= MIN_VISIBLE_TABS) return "At least two tabs stay";
  return undefined;
}

export function showTab(id: TabId, visible: boolean): void {
  const tabs = settings$.tabs.peek();
  if (!visible && whyShown(tabs, id)) return;
  settings$.tabs.set(tabs.map((tab) => (tab.id === id ? { ...tab, visible } : tab)));
}

/** Puts a tab at a place that counts from 0, hidden tabs included. */
export function moveTab(id: TabId, place: number): void {
  const tabs = inOrder(settings$.tabs.peek());
  const others = tabs.filter((tab) => tab.id !== id);
  others.splice(Math.max(place, 0), 0, ...tabs.filter((tab) => tab.id === id));
  settings$.tabs.set(others.map((tab, order) => ({ ...tab, order })));
}
