import { expect, test } from "vitest";

import { cancelClick } from "@/components/editor/bars/cancel-click.web";

test.each([
  ["touchstart", [false, true]],
  ["mousedown", [true, true]],
])("after a hold that began with %s, the next two lifts click: %j", (type, clicks) => {
  const target = new EventTarget();
  const lift = () => target.dispatchEvent(new Event("touchend", { cancelable: true }));
  cancelClick({ nativeEvent: { type, target } });
  expect([lift(), lift()]).toEqual(clicks);
});
