const BUTTON = 44;
const MARGINS = 24;
/** Back, Save and Run. */
const MAIN_BUTTONS = 3 * BUTTON;
const LEAST_WIDTH = {
  place: 56,
  name: 68,
  tabs: 180,
  hint: 360,
  rowWithHint: 540,
  searchRow: 640,
  searchLabels: 340,
};
const LEAST_HEIGHT = { twoRows: 560, tabsWhileTyping: 360, extraRows: 260 };

export type BarLayout = {
  /** The header and the toolbar share one row. */
  folded: boolean;
  /** How many buttons the toolbar has room for. */
  toolSlots: number;
  /** What the top row holds besides its buttons, where no other row can be spared. */
  inTopRow: { tabs: boolean; hint: boolean };
  /** The row of tabs gives way to the code while the user types. */
  tabsGiveWay: boolean;
  /** So does an exercise's task. */
  taskGivesWay: boolean;
  /** Search stands in the top row, under it, or in its place. */
  search: "inside" | "below" | "instead";
  /** Replace and Replace all are words, and not icons. */
  replaceLabels: boolean;
};

type Room = { width: number; height: number; hasTabs: boolean };

/** How the editor's top bars fit its width, and the screen's height above the keyboard. */
export function barLayout({ width, height, hasTabs }: Room): BarLayout {
  const folded = height < LEAST_HEIGHT.twoRows;
  const isLow = height < LEAST_HEIGHT.extraRows;
  const isWide = folded && width >= LEAST_WIDTH.searchRow;
  const inTopRow = { tabs: isLow && hasTabs, hint: isLow && width >= LEAST_WIDTH.rowWithHint };

  const besideTools = folded
    ? MAIN_BUTTONS +
      LEAST_WIDTH[inTopRow.tabs ? "tabs" : "name"] +
      (inTopRow.hint ? LEAST_WIDTH.hint : 0)
    : LEAST_WIDTH.place;
  return {
    folded,
    toolSlots: Math.max(1, Math.floor((width - MARGINS - besideTools) / BUTTON)),
    inTopRow,
    tabsGiveWay: height < LEAST_HEIGHT.tabsWhileTyping,
    taskGivesWay: isLow,
    search: isWide ? "inside" : isLow ? "instead" : "below",
    replaceLabels: !isWide && width >= LEAST_WIDTH.searchLabels,
  };
}
