;; What every patch can use. See `link` in link.ts for how a patch joins Ruby.
(import "ruby" "memory" (memory 0))
(import "ruby" "table" (table 0 funcref))
(import "ruby" "__stack_pointer" (global $sp (mut i32)))

;; Takes one of the constants in host-calls.ts, and an address.
(import "ruby" "rb_wasm_throw_prohibit_rewind_exception" (func $call_host (param i32 i32)))

;; Ruby is compiled with Asyncify. While it unwinds, each function pushes its locals to a buffer and
;; returns. While it rewinds, each pops them and makes the same call again. A buffer starts with the
;; address of its top and the address of its end.
(import "ruby" "__asyncify_state" (global $state (mut i32)))
(import "ruby" "__asyncify_data" (global $buffer (mut i32)))
(global $RUNNING i32 (i32.const 0))
(global $UNWINDING i32 (i32.const 1))
(global $REWINDING i32 (i32.const 2))

(func $top (result i32)
  (i32.load (global.get $buffer)))

(func $push (param $value i32)
  (i32.store (call $top) (local.get $value))
  (i32.store (global.get $buffer) (i32.add (call $top) (i32.const 4))))

(func $pop (result i32)
  (i32.store (global.get $buffer) (i32.sub (call $top) (i32.const 4)))
  (i32.load (call $top)))
