// Writes the table of core methods: node packages/ruby-editor/scripts/generate-core-table.ts
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { askBundledRuby } from "./bundled-ruby.ts";
import { CATALOGUE } from "./core-table/catalogue.ts";
import { NARROW_RESULTS, PLAIN_CALLS } from "./core-table/plain-words.ts";
import { runRuby } from "./native-ruby.ts";

interface Described {
  parent?: string | null;
  library?: string | null;
  constants?: Record<string, string>;
  rows: string[][];
}

const path = (relative: string) => join(import.meta.dirname, relative);

const reflected = await askBundledRuby(
  readFileSync(path("core-table/reflect.rb"), "utf8"),
  CATALOGUE,
);
const types: Record<string, Described> = JSON.parse(
  runRuby([path("core-table/signatures.rb")], JSON.stringify(reflected)),
);

function reword(type: string, [name, parameters, block, ...rest]: string[]): string[] {
  // A name alone means the usual instance method, not `Date.min` or `Time#round`.
  const usual = /^(String|Symbol|Array|Hash|Range|Set|Enum\w+|Integer|Float|Object)$/.test(type);
  const choose = <Value>(table: Record<string, Value>) =>
    table[`${type} ${name}`] ?? (usual && Object.hasOwn(table, name) ? table[name] : undefined);
  const call = choose(PLAIN_CALLS);
  if (call !== undefined) {
    parameters = /^\((.*)\)/.exec(call)?.[1] ?? "";
    block = /\|(.*)\|/.exec(call)?.[1] ?? "";
  }
  const results = choose(NARROW_RESULTS) ?? rest.slice(0, 3);
  const element = type === "Hash" ? "?" : "$0";
  return [
    name,
    parameters,
    block,
    ...results.map((result) => result.replace("$element", element)),
    ...rest.slice(3),
  ];
}

/** The rows of `type` that its parent does not already give it. */
function ownRows(type: string): string[] {
  const parent = types[type].parent;
  const inherited = new Map(parent ? types[parent].rows.map((row) => [row[0], row]) : []);
  const isTyped = (row: string[]) => row.slice(3, 6).some(Boolean);
  return types[type].rows
    .filter((row) => {
      const above = inherited.get(row[0]);
      if (!above) return true;
      const reworded = `${type} ${row[0]}` in PLAIN_CALLS;
      return reworded || (isTyped(row) && above.slice(0, 7).join() !== row.slice(0, 7).join());
    })
    .map((row) => reword(type, row).join("\t").replace(/\t+$/, ""));
}

const entries = Object.entries(types).map(([name, { parent, library, constants, rows }]) => {
  const own = new Set(rows.map(([method]) => method));
  const lacks = (parent ? types[parent].rows : []).map(([method]) => method);
  const fields = {
    parent,
    library,
    lacks: lacks.filter((method) => !own.has(method)).join(" "),
    constants: Object.entries(constants ?? {})
      .filter(([, type]) => name !== "Object." || !type.endsWith(".") || type in types)
      .map((pair) => pair.join("\t"))
      .join("\n"),
    methods: ownRows(name).join("\n"),
  };
  const written = Object.entries(fields)
    .filter(([, value]) => value)
    .map(([key, value]) => `${key}: \`${value?.replace(/[\\`]|\$\{/g, "\\$&")}\``);
  return `${JSON.stringify(name)}: { ${written.join(", ")} },`;
});

writeFileSync(
  path("../src/completion/core/core-table.generated.ts"),
  `// Written by scripts/generate-core-table.ts.
export const LIBRARIES: readonly string[] = ${JSON.stringify(Object.keys(CATALOGUE.libraries))};
export const PACKED_TYPES: Record<string, Partial<Record<"parent" | "library" | "lacks" | "constants" | "methods", string>>> = {
${entries.join("\n")}
};
`,
);
