import { expect, test } from "vitest";

import { barLayout } from "@/lib/editor/bar-layout";

test.each([
  [390, 844, { folded: false, toolSlots: 7, search: "below" }],
  [320, 568, { folded: false, toolSlots: 5, replaceLabels: false }],
  [390, 508, { folded: true, toolSlots: 3, search: "below" }],
  [844, 390, { folded: true, inTopRow: { hint: false }, search: "inside" }],
  [844, 200, { inTopRow: { hint: true }, toolSlots: 5 }],
  [260, 200, { inTopRow: { hint: false }, toolSlots: 1, search: "instead" }],
])("at %i×%i the bars are %j", (width, height, layout) => {
  expect(barLayout({ width, height, hasTabs: false })).toMatchObject(layout);
});

test("tabs move into the top row only where a row cannot be spared", () => {
  const places = [390, 200].map(
    (height) => barLayout({ width: 844, height, hasTabs: true }).inTopRow.tabs,
  );
  expect(places).toEqual([false, true]);
});
