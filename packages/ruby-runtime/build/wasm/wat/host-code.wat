;; Our own Ruby runs in the middle of a script, and must not show in the script's TracePoint.
(import "ruby" "rb_sourcefile" (func $current_path (result i32)))
(import "stock" "rb_exec_event_hooks" (func $stock.run_hooks (param i32 i32 i32)))

;; The events :raise and :script_compiled, which the prompt follows everywhere.
(global $ALWAYS_TRACED i32 (i32.const 0x2080))

;; True in a path that starts with "<internal:h", and in "eval", which is the worker's call. The
;; constants are the bytes of "ternal:h" and "eval".
(func $is_in_host_code (result i32)
  (local $path i32)
  (local.set $path (call $current_path))
  (i32.or (i64.eq (i64.load offset=3 (local.get $path)) (i64.const 0x683a6c616e726574))
          (i32.and (i32.eq (i32.load (local.get $path)) (i32.const 0x6c617665))
                   (i32.eqz (i32.load8_u offset=4 (local.get $path))))))

;; `rb_trace_arg_t` starts with its event.
(func (export "replace:rb_exec_event_hooks") (param $trace_arg i32) (param i32 i32)
  (if (i32.eqz (i32.or (global.get $state)
                       (i32.and (i32.load (local.get $trace_arg)) (global.get $ALWAYS_TRACED))))
    (then (if (call $is_in_host_code) (then (return)))))
  (call $stock.run_hooks (local.get $trace_arg) (local.get 1) (local.get 2)))
