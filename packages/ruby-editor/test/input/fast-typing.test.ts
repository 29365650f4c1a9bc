import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  pressBackspace,
  replaceSelection,
  typeText,
  undo,
  type EditorState,
} from "../../src/index.ts";
import { FakePhone, type Quirks } from "./fake-phone.ts";
import type { Phone } from "./native-field.ts";

const PHONES: [string, Phone, Quirks][] = [
  ["iOS, value first", "ios", { mountsFirst: true }],
  ["iOS, commands first", "ios", {}],
  ["Android", "android", {}],
  ["Android, composing words", "android", { composes: true }],
];

const PHRASES = ["def x\n", "end", "ing", "if a\n", "else", " do |", "#{", "\b\b", "  ", "😀"];
const keys = fc
  .array(fc.constantFrom(...PHRASES, ...`()[]{}"'|\n\n\b\b a.\t`), { maxLength: 14, size: "max" })
  .map((phrases) => [...phrases.join("")]);

/** After each key: how many events JavaScript reads, and how many writes the field takes. */
const amount = fc.constantFrom(0, 0, 1, 2, 3, Infinity);
const lags = fc.array(fc.tuple(amount, amount), { minLength: 1, maxLength: 20 });

/** Blank and equal lines, so that one slice's text can pass for another's. */
const filler = "x = 1\n\n".repeat(150);
const FILES = {
  "a short file": "# a first line for Backspace\nclass A\n  ‸\nend\n",
  "a sliced file": `${filler}class A\n  ‸\nend\n${filler}`,
};

/** What a key does when nothing is late. Text that is not ASCII is never corrected. */
function pressed(state: EditorState, key: string): EditorState {
  if (key === "\b") return pressBackspace(state);
  return key.length > 1 ? replaceSelection(state, key) : typeText(state, key);
}

describe.each(PHONES)("%s", (_name, platform, quirks) => {
  test.each(Object.entries(FILES))("fast typing equals slow typing in %s", async (_size, file) => {
    let dropped = 0;
    const property = fc.property(keys, lags, fc.nat(), (typed, lag, seed) => {
      const fast = new FakePhone(platform, file, quirks);
      // Start near the slice's edge, so that it is cut again in mid-burst.
      const runUp = file.length > 1000 ? 136 + (seed % 16) : 0;
      let model = fast.editor.state;
      for (let left = runUp; left > 0; left--) model = pressBackspace(model);
      fast.command(() => model).settle();
      for (const [at, key] of typed.entries()) {
        model = pressed(model, key);
        fast.press(key);
        const [events, writes] = lag[at % lag.length];
        fast.read(events);
        if (writes > 0) fast.write(writes);
      }
      fast.result();
      expect(fast.editor.state.document.toString()).toBe(model.document.toString());
      expect(fast.editor.state.selection).toEqual(model.selection);
      dropped += fast.field.droppedWrites;
    });
    await fc.assert(property, { seed: 4, numRuns: 300 });
    expect(dropped).toBeGreaterThan(400);
  });

  test("taps, commands and outside edits in any order leave both sides in step", async () => {
    const place = fc.nat(60);
    const action = fc.oneof(
      fc.constantFrom(...`(")\n\b a`).map((key) => (phone: FakePhone) => phone.press(key)),
      place.map((at) => (phone: FakePhone) => phone.tap(at)),
      place.map((at) => (phone: FakePhone) => {
        const to = Math.min(at, phone.field.text.length);
        phone.field.edit({ from: Math.max(0, to - 2), to }, "fix");
      }),
      fc.constant((phone: FakePhone) => phone.paste("p [1,\n2]")),
      fc.constant((phone: FakePhone) => (phone.read(), phone.command(undo))),
    );
    const actions = fc.array(action, { maxLength: 12, size: "max" });
    const property = fc.property(actions, lags, (steps, lag) => {
      const phone = new FakePhone(platform, FILES["a short file"], quirks);
      for (const [at, step] of steps.entries()) {
        step(phone);
        const [events, writes] = lag[at % lag.length];
        phone.read(events);
        if (writes > 0) phone.write(writes);
      }
      const before = phone.result();
      expect(phone.type("é").result()).toBe(before.replace(/‸(.*‸)?/s, "é‸"));
    });
    await fc.assert(property, { seed: 4, numRuns: 300 });
  });
});
