;; The C library counts processor time from the clock's reading at start-up, which in a snapshot is
;; the build's. It now counts from the start of the worker.
(import "ruby" "__wasi_clock_time_get" (func $read_clock (param i32 i64 i32) (result i32)))
(global $MONOTONIC i32 (i32.const 1))

(func (export "replace:__clock") (result i64)
  (local $time i32)
  (global.set $sp (local.tee $time (i32.sub (global.get $sp) (i32.const 16))))
  (drop (call $read_clock (global.get $MONOTONIC) (i64.const 0) (local.get $time)))
  (global.set $sp (i32.add (local.get $time) (i32.const 16)))
  (i64.load (local.get $time)))
