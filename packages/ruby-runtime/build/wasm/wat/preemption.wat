;; WASI has no signals and no timer thread. With this, the host can have Ruby run two `trap` handlers
;; at the next point where native Ruby could switch threads.
(import "ruby" "rb_current_ec_noinline" (func $current_ec (result i32)))
(import "ruby" "rb_ec_stack_check" (func $is_stack_full (param i32) (result i32)))
(import "stock" "rb_get_next_signal" (func $stock.next_signal (result i32)))

;; driver.rb traps the first to return to the worker, and scheduler.rb the second to switch threads.
(global $PREEMPT_SIGNAL i32 (i32.const 27))
(global $SWITCH_SIGNAL i32 (i32.const 24))
(global $TRAP_INTERRUPT_MASK i32 (i32.const 8))
(global $pending (mut i32) (i32.const 0))

(func (export "preempt")
  (local $flags i32)
  (global.set $pending (global.get $PREEMPT_SIGNAL))
  (local.set $flags (i32.add (call $current_ec) (global.get $EC_INTERRUPT_FLAG)))
  (i32.store (local.get $flags)
             (i32.or (i32.load (local.get $flags)) (global.get $TRAP_INTERRUPT_MASK))))

(func (export "replace:rb_get_next_signal") (result i32)
  (if (i32.or (i32.eqz (global.get $pending)) (call $is_nearly_overflowing))
    (then (return (call $stock.next_signal))))
  (if (i32.eq (global.get $pending) (global.get $PREEMPT_SIGNAL))
    (then
      (global.set $pending (global.get $SWITCH_SIGNAL))
      (return (global.get $PREEMPT_SIGNAL))))
  (global.set $pending (i32.const 0))
  ;; Our own Ruby has no locks, so threads never switch in it.
  (select (i32.const 0) (global.get $SWITCH_SIGNAL) (call $is_in_host_code)))

;; The handlers wait while they could overflow the C stack or the VM's stack.
(global $HANDLER_BYTES i32 (i32.const 8192))

(func $is_nearly_overflowing (result i32)
  (local $frame i32) (local $is_full i32)
  (global.set $sp (i32.sub (global.get $sp) (global.get $HANDLER_BYTES)))
  (local.set $is_full (call $is_stack_full (call $current_ec)))
  (global.set $sp (i32.add (global.get $sp) (global.get $HANDLER_BYTES)))
  (local.set $frame (i32.load (i32.add (call $current_ec) (global.get $EC_FRAME))))
  (i32.or (local.get $is_full)
          (i32.lt_u (i32.sub (local.get $frame)
                             (i32.load (i32.add (local.get $frame) (global.get $FRAME_SP))))
                    (global.get $HANDLER_BYTES))))
