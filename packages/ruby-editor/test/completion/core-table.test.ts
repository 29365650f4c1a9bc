import { expect, test } from "vitest";

import { askBundledRuby } from "../../scripts/bundled-ruby.ts";
import {
  coreConstants,
  coreMethods,
  coreTypeNames,
  everydayMethods,
  FUNCTIONS,
  LIBRARIES,
  libraryOf,
} from "../../src/completion/core/core-table.ts";

/** Checks each step's names right after its `require`, so a method filed too early fails. */
const FIND_MISSING = `
->(steps) do
  steps.flat_map do |library, names|
    require library unless library.empty?
    names.reject do |type, name, is_constant|
      owner = Object.const_get(type == "main" ? "Object" : type[/[\\w:]+/])
      next owner.const_defined?(name) if is_constant
      next owner.respond_to?(name) if type.end_with?(".")
      next Object.new.respond_to?(name, true) if type == "main"
      type == "Module#body" ? Module.new.respond_to?(name, true) : owner.public_method_defined?(name)
    end
  end
end`;

test("the bundled Ruby has every method, constant and library in the table", async () => {
  const steps = new Map(["", ...LIBRARIES].map((library) => [library, [] as unknown[]]));
  const later = (a: string, b = "") => (LIBRARIES.indexOf(a) > LIBRARIES.indexOf(b) ? a : b);
  for (const type of coreTypeNames()) {
    for (const { name, library } of coreMethods(type).values()) {
      steps.get(later(library, libraryOf(type)))?.push([type, name, false]);
    }
    for (const [name, value] of coreConstants(type)) {
      steps.get(later(libraryOf(value) ?? "", libraryOf(type)))?.push([type, name, true]);
    }
  }
  const absent = ["String", "shout", false];
  steps.get("")?.push(absent);

  expect(steps.get("")?.length).toBeGreaterThan(5000);
  expect(await askBundledRuby(FIND_MISSING, [...steps])).toEqual([absent]);
}, 120_000);

test("nothing that needs sockets or other programs is in the table", () => {
  const offered = [
    ...coreMethods(FUNCTIONS).keys(),
    ...coreMethods("IO.").keys(),
    ...everydayMethods().keys(),
    ...coreConstants("Object.").keys(),
    ...LIBRARIES,
  ];
  const unusable = /^(system|spawn|fork|exec|popen|trap|Ractor|socket|open3|net\/)/;
  expect(offered.filter((name) => unusable.test(name))).toEqual([]);
});

test("every signature's brackets balance", () => {
  const count = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;
  const unbalanced = coreTypeNames()
    .flatMap((type) => [...coreMethods(type).values()])
    .filter(({ parameters }) => count(parameters, /[[({]/g) !== count(parameters, /[\])}]/g));
  expect(unbalanced).toEqual([]);
});
