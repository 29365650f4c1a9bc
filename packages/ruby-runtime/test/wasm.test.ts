import { expect, test } from "vitest";

import { link } from "../build/wasm/link.ts";
import { RubyWasm } from "../build/wasm/ruby-wasm.ts";

const ruby = new RubyWasm();

test.each([
  ['(import "ruby" "rb_gone" (func))', "Ruby has a function rb_gone"],
  ['(import "ruby" "gone" (global i32))', "Ruby has a global gone"],
  ['(func (export "replace:rb_ary_push"))', "rb_ary_push has the signature in its WAT"],
])("the build stops at a patch with %s", (wat, assumption) => {
  expect(() => link(ruby, wat)).toThrow(assumption);
});

test("the build stops when a struct or a call has changed", () => {
  expect(() => ruby.assumeUses("rb_ec_stack_check", { FIELD: 996 })).toThrow("FIELD is 996");
  expect(() => ruby.replaceCalls("rb_errinfo", "free", [])).toThrow("rb_errinfo calls free");
});
