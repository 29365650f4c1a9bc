import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";

import { DefaultRubyVM } from "@ruby/wasm-wasi/dist/node";

const WASM = createRequire(import.meta.url).resolve("@ruby/4.0-wasm-wasi/dist/ruby+stdlib.wasm");

/**
 * Boots the Ruby that the app ships, and calls the lambda that `source` evaluates to.
 * Its argument and its result cross as JSON.
 */
export async function askBundledRuby<Answer>(source: string, question: unknown): Promise<Answer> {
  const { vm } = await DefaultRubyVM(await WebAssembly.compile(await readFile(WASM)));
  // As in the app, bundled gems such as csv and prime can be required.
  vm.eval(`$LOAD_PATH.concat(Dir["/usr/local/lib/ruby/gems/*/gems/*/lib"])`);
  // Loading json adds methods to core classes, so the lambda gets the first look at them.
  const lambda = vm.eval(source);
  const decode = vm.eval(`->(text) { require "json"; JSON.parse(text.to_s) }`);
  const answer = lambda.call("call", decode.call("call", vm.wrap(JSON.stringify(question))));
  return JSON.parse(answer.call("to_json").toString()) as Answer;
}
