;; Ruby's own setjmp unwinds the whole stack into a 24 KB buffer and rewinds it, which a deep stack
;; has neither the room nor the time for. Here every caller of setjmp is a level, so setjmp unwinds
;; that one function, and longjmp unwinds until it meets that function's wrapper.
;;
;; A jump buffer holds, by offset:
;;   0  the Asyncify top    8   the top once the function is saved    16  what setjmp returns
;;   4  the stack pointer   12  the entry stack pointer of its level  20  the saved function

;; The buffer that setjmp or longjmp is unwinding for, or 0.
(global $jump (mut i32) (i32.const 0))

(func (export "replace:_rb_wasm_setjmp") (param $env i32) (result i32)
  (if (global.get $state)
    (then
      (global.set $state (global.get $RUNNING))
      (global.set $sp (i32.load offset=4 (local.get $env)))
      (return (i32.load offset=16 (local.get $env)))))
  (i32.store (local.get $env) (i32.add (local.get $env) (i32.const 20)))
  (i32.store offset=4 (local.get $env) (global.get $sp))
  (i32.store offset=16 (local.get $env) (i32.const 0))
  (global.set $jump (local.get $env))
  (global.set $buffer (local.get $env))
  (global.set $state (global.get $UNWINDING))
  (i32.const 0))

(func (export "replace:_rb_wasm_longjmp") (param $env i32) (param $value i32)
  (i32.store offset=16 (local.get $env) (local.get $value))
  (global.set $jump (local.get $env))
  (call $start_unwinding))

;; Called by a level that has just unwound. If the jump is its own, starts to rewind to the setjmp.
(func $catch_jump (param $entry_sp i32) (result i32)
  (if (i32.eqz (global.get $jump)) (then (return (i32.const 0))))
  (if (i32.eq (global.get $jump) (global.get $buffer))
    (then
      (i32.store offset=8 (global.get $jump) (call $top))
      (i32.store offset=12 (global.get $jump) (local.get $entry_sp))))
  (if (i32.ne (i32.load offset=12 (global.get $jump)) (local.get $entry_sp))
    (then (return (i32.const 0))))
  (global.set $buffer (global.get $jump))
  (global.set $jump (i32.const 0))
  (i32.store (global.get $buffer) (i32.load offset=8 (global.get $buffer)))
  (global.set $state (global.get $REWINDING))
  (i32.const 1))

;; The interpreter catches jumps without setjmp. `struct rb_wasm_try_catch` holds, by offset:
;;   0  the function to try   4  the function that catches   8  their argument   12  stack pointer
(func (export "replace:rb_wasm_try_catch_loop_run") (param $try i32) (param $env i32)
  (if (i32.eqz (global.get $state))
    (then
      (i32.store offset=12 (local.get $try) (global.get $sp))
      (i32.store offset=12 (local.get $env) (i32.const 0))))
  (loop $run
    (call_indirect (param i32) (i32.load offset=8 (local.get $try)) (i32.load (local.get $try)))
    (if (i32.eq (global.get $jump) (local.get $env))
      (then
        (global.set $jump (i32.const 0))
        (global.set $state (global.get $RUNNING))
        (global.set $sp (i32.load offset=12 (local.get $try)))
        (i32.store (local.get $try) (i32.load offset=4 (local.get $try)))
        (br $run)))))
