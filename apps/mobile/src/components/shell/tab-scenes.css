/*
 * Only the browser build reads this. A tab that has slid out widens the box around the tabs, and a
 * browser scrolls even a hidden overflow to reach what gets focus.
 */
div:has(+ [role="tablist"]) {
  overflow: clip;
  min-height: 0;
}
