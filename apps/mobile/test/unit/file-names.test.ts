import * as fc from "fast-check";
import { expect, test } from "vitest";

import type { FileEntry } from "@/lib/files/entry";
import { kindOf, kindOfText } from "@/lib/files/kinds";
import {
  fileNameSchema,
  fitName,
  newFileName,
  numberedName,
  renamedTo,
  withExtension,
} from "@/lib/files/names";
import { sortFiles } from "@/lib/files/order";

test.each(["a", "a b.rb", "50% #1?.rb", "😀.rb", "x".repeat(100), "é".repeat(100)])(
  "%s is a name",
  (name) => expect(fileNameSchema.parse(name)).toBe(name),
);

test.each([
  ["", "Enter a name"],
  ["   ", "Enter a name"],
  ["x".repeat(101), "at most 100"],
  ["a/b", "cannot contain /"],
  ["a\\b", "cannot contain /"],
  ["a:b", "cannot contain /"],
  ["a\nb", "line breaks"],
  [".a", "start with a dot"],
  [" ..", "start with a dot"],
  ["😀".repeat(64), "too long"],
  ["a\uD83D", "broken character"],
])("%j is refused: %s", (name, reason) => {
  expect(fileNameSchema.safeParse(name).error?.issues[0].message).toContain(reason);
});

test.each([
  ["A.RB", "ruby"],
  ["notes.rb.txt", "text"],
  ["page.HTM", "html"],
  ["help.chm", "chm"],
  ["rb", "other"],
  ["tasks.rake", "ruby"],
  ["shop.gemspec", "ruby"],
  ["config.ru", "ruby"],
  ["Gemfile", "ruby"],
  ["Gemfile.lock", "text"],
  ["talk.opus", "audio"],
  ["talk.mkv", "video"],
  ["sky.avif", "image"],
])("%s is %s", (name, kind) => expect(kindOf(name)).toBe(kind));

test.each([
  ["shop", "#!/usr/bin/env ruby\r\n", "ruby"],
  ["app/bin/shop", "puts 1", "ruby"],
  ["bin/setup", "#!/bin/sh\nruby -v", "text"],
  ["NOTES", "ruby", "text"],
])("%s that starts with %j is %s", (path, text, kind) => expect(kindOfText(path, text)).toBe(kind));

test.each([
  ["hello", "hello.rb"],
  [" hello ", "hello.rb"],
  ["hello.", "hello.rb"],
  ["lesson 1.2", "lesson 1.2.rb"],
  ["Mr. X", "Mr. X.rb"],
  ["notes.txt", "notes.txt"],
  ["song.mp3", "song.mp3"],
  ["Rakefile", "Rakefile"],
  ["LICENSE", "LICENSE"],
  ["license", "license.rb"],
  ["", ""],
  [".hidden", ".hidden"],
])("typing %j makes %j", (typed, name) => expect(withExtension(typed, ".rb")).toBe(name));

test.each([
  ["a.rb", "b", "b.rb"],
  ["a.rb", "a.txt", "a.txt"],
  ["Rakefile.rb", "Rakefile", "Rakefile"],
  ["tasks.rb", "Rakefile", "Rakefile"],
  ["shop.rb", "shop", "shop"],
  ["shop", "store", "store"],
])("renaming %s to %j makes %s", (old, typed, name) => expect(renamedTo(typed, old)).toBe(name));

test.each([
  ["10:30 a/b.txt", "10-30 a-b.txt"],
  [".gitignore", "_gitignore"],
  [" .rubocop.yml", "_rubocop.yml"],
  ["", "Untitled"],
  [`${"x".repeat(200)}.pdf`, `${"x".repeat(96)}.pdf`],
])("%j from elsewhere becomes %j", (name, fitted) => expect(fitName(name)).toBe(fitted));

test("a fitted or numbered name always keeps the rules", async () => {
  const text = fc.string({ unit: "binary", maxLength: 130, size: "max" });
  await fc.assert(
    fc.property(text, fc.constantFrom("", ".", ".rb"), (stem, ending) => {
      const fitted = fitName(stem + ending);
      for (const name of [fitted, numberedName(fitted, 12)])
        expect(fileNameSchema.parse(name)).toBe(name);
      expect(fitName(fitted)).toBe(fitted);
    }),
    { seed: 2, numRuns: 300 },
  );
});

test("folders come first, then names as people count them, or the newest", () => {
  const entries = ["Zoo", "f2.rb", "d.rb", "f10.rb", "Éa.rb"].map(
    (name, modifiedAt) =>
      ({ name, modifiedAt, kind: name === "Zoo" ? "folder" : "ruby" }) as FileEntry,
  );
  const names = (order: "name" | "date") => sortFiles(entries, order).map(({ name }) => name);
  expect(names("name")).toEqual(["Zoo", "d.rb", "Éa.rb", "f2.rb", "f10.rb"]);
  expect(names("date")).toEqual(["Zoo", "Éa.rb", "f10.rb", "d.rb", "f2.rb"]);
});

test.each([
  ["page2", ".html", "", "page2.html"],
  ["shop", ".rb", "shop/bin", "shop"],
  ["shop.rb", ".rb", "exe", "shop.rb"],
  ["shop", ".rb", "bin/lib", "shop.rb"],
])("a new %s from a %s template in %j is %s", (typed, extension, folder, name) => {
  expect(newFileName(typed, extension, folder)).toBe(name);
});
