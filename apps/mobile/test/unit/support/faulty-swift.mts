// Prints each of the given Swift files that has a syntax error.
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { Language, Parser } from "web-tree-sitter";

await Parser.init();
const grammar = fileURLToPath(import.meta.resolve("tree-sitter-wasms/out/tree-sitter-swift.wasm"));
const parser = new Parser().setLanguage(await Language.load(grammar));
for (const path of process.argv.slice(2)) {
  if (parser.parse(readFileSync(path, "utf8"))!.rootNode.hasError) console.log(path);
}
