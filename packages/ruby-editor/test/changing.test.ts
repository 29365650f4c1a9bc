import { expect, test } from "vitest";

import {
  deleteSelection,
  duplicateLines,
  moveLinesDown,
  moveLinesUp,
  replaceAll,
  replaceMatch,
} from "../src/changing/index.ts";
import { undo, type Command } from "../src/index.ts";
import { show, stateOf } from "./notation.ts";

const commands = {
  up: moveLinesUp,
  down: moveLinesDown,
  duplicate: duplicateLines,
  delete: deleteSelection,
  "replace a with $&a": (state) => replaceMatch(state, "a", "$&a"),
  "replace all . with \\1": (state) => replaceAll(state, ".", "\\1"),
  "replace all a with nothing": (state) => replaceAll(state, "a", ""),
} satisfies Record<string, Command>;

test.each<[string, keyof typeof commands, string]>([
  ["a\n⟦b\nc⟧", "up", "⟦b\nc⟧\na"],
  ["a\n⟦b\n⟧c", "up", "⟦b\n⟧a\nc"],
  ["⟦a⟧\nb", "up", "⟦a⟧\nb"],
  ["a⟦b⟧c\n\nd", "down", "\na⟦b⟧c\nd"],
  ["a\n⟦b⟧", "down", "a\n⟦b⟧"],
  ["⟦a\nb⟧\nc", "duplicate", "a\nb\n⟦a\nb⟧\nc"],
  ["a\n⟦b⟧\nc", "delete", "a\n‸c"],
  ["a\n⟦b⟧", "delete", "a‸"],
  ["⟦a\nb⟧", "delete", "‸"],
  ["a⟦b⟧c", "delete", "a‸c"],
  ["⟦a⟧ b A", "replace a with $&a", "$&a b ⟦A⟧"],
  ["a ‸b A", "replace a with $&a", "a b ⟦A⟧"],
  ["a.b‸.c", "replace all . with \\1", "a\\1b‸\\1c"],
  ["aAb\n⟦a⟧", "replace all a with nothing", "b\n‸"],
])("%j, %s: %j, and one Undo takes it back", (before, name, after) => {
  const changed = commands[name](stateOf(before));
  expect(show(changed)).toBe(after);
  expect(undo(changed).document.toString()).toBe(stateOf(before).document.toString());
});
