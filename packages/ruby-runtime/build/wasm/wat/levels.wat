;; Calls in the wasm use the JavaScript engine's stack, which on an iPhone holds about 120 nested
;; blocks. So the functions that recursion passes through are wrapped and counted. A level is the
;; calls from one wrapper to the next.
;;
;; When the count runs out, all the levels unwind and are spilled to memory. The fiber's loop in
;; fibers.wat then rewinds only the innermost, and each outer one when its callee has ended.
;;
;; Spilled levels grow up from the low end of the fiber's C stack, which itself grows down:
;;
;;   | header | spilled levels | room to unwind into ...    | C stack |
;;   $area                     $floor                       $sp
(import "ruby" "rb_check_stack_overflow" (func $raise_if_stack_is_full))

;; How many more levels the engine's stack may take.
(global $free_levels (mut i32) (i32.const 0))
(global $is_spilling (mut i32) (i32.const 0))
;; Where the level that is now being spilled starts.
(global $level_start (mut i32) (i32.const 0))

;; A rewound level calls the next wrapper again, and this says what has become of that call.
(global $callee (mut i32) (i32.const 0))
(global $NOT_STARTED i32 (i32.const 0))
(global $RETURNED i32 (i32.const 1))
(global $JUMPED i32 (i32.const 2))
(global $returned (mut i32) (i32.const 0))

;; Room to spill the levels in use, and for the C calls that raise SystemStackError.
(global $RESERVE_BYTES i32 (i32.const 65536))

(func $is_stack_full (export "replace:rb_ec_stack_check") (param $ec i32) (result i32)
  (i32.lt_u (global.get $sp) (i32.add (global.get $floor) (global.get $RESERVE_BYTES))))

;; Returns the stack pointer that the level began with, or 0 if its function is not to be called.
(func $enter_level (param $may_overflow i32) (result i32)
  (local $entry_sp i32)
  (block $enter
    (if (global.get $state)
      (then
        (if (i32.ne (call $top) (global.get $floor))
          (then (br_if $enter (local.tee $entry_sp (call $pop))))
          (else (if (call $finish_rewinding) (then (return (i32.const 0))))))))
    ;; Raising may itself unwind and rewind, for which 0 is saved in place of a stack pointer.
    (if (i32.or (global.get $state)
                (i32.and (local.get $may_overflow) (call $is_stack_full (i32.const 0))))
      (then
        (call $raise_if_stack_is_full)
        (if (global.get $state)
          (then (call $push (i32.const 0)) (return (i32.const 0))))))
    (if (i32.le_s (global.get $free_levels) (i32.const 0))
      (then
        (global.set $is_spilling (i32.const 1))
        (global.set $level_start (global.get $floor))
        (call $start_unwinding)
        (return (i32.const 0))))
    (local.set $entry_sp (global.get $sp)))
  (local.get $entry_sp))

;; Ends the rewinding of a spilled level. True if its callee has already run.
(func $finish_rewinding (result i32)
  (global.set $state (global.get $RUNNING))
  (if (i32.eq (global.get $callee) (global.get $JUMPED))
    (then (call $start_unwinding)))
  (i32.ne (global.get $callee) (global.get $NOT_STARTED)))

(func $start_unwinding
  (global.set $state (global.get $UNWINDING))
  (global.set $buffer (global.get $area))
  (i32.store (global.get $buffer) (global.get $floor)))

;; A spilled level ends with its id and its size in bytes.
(func $save_level (param $entry_sp i32) (param $id i32)
  (call $push (local.get $entry_sp))
  (if (global.get $is_spilling)
    (then
      (call $push (local.get $id))
      (call $push (i32.sub (i32.add (call $top) (i32.const 4)) (global.get $level_start)))
      (global.set $level_start (call $top)))))

;; Levels unwind innermost first. This reverses them, so that the innermost is on top.
(func $finish_spilling
  (local $from i32) (local $to i32) (local $size i32)
  (local.set $from (local.tee $to (call $top)))
  (loop $next
    (local.set $size (i32.load (i32.sub (local.get $from) (i32.const 4))))
    (local.set $from (i32.sub (local.get $from) (local.get $size)))
    (memory.copy (local.get $to) (local.get $from) (local.get $size))
    (local.set $to (i32.add (local.get $to) (local.get $size)))
    (br_if $next (i32.gt_u (local.get $from) (global.get $floor))))
  (if (i32.gt_u (local.get $to) (global.get $sp)) (then (unreachable)))
  (memory.copy (global.get $floor) (call $top) (i32.sub (local.get $to) (call $top)))
  (global.set $floor (call $top))
  (global.set $is_spilling (i32.const 0)))

;; Takes the innermost spilled level and starts to rewind it. Returns its id.
(func $unspill_level (result i32)
  (global.set $state (global.get $REWINDING))
  (global.set $buffer (global.get $area))
  (i32.store (global.get $buffer) (global.get $floor))
  (global.set $floor (i32.sub (global.get $floor) (call $pop)))
  (call $pop))
