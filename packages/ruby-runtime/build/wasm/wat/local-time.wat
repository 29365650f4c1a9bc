;; The C library of WASI knows only UTC. All of Ruby's local times rest on `localtime_r`, which asks
;; this function for the zone at a time. The host now answers, in the 12 bytes that held the time.
(import "stock" "__secs_to_zone" (func $stock (param i64 i32 i32 i32 i32 i32)))

(func (export "replace:__secs_to_zone")
  (param $time i64) (param $is_local i32)
  (param $is_summer i32) (param $offset i32) (param $other_offset i32) (param $name i32)
  (local $answer i32)
  ;; Only `mktime` wants the other offset, and Ruby takes its result as no more than a first guess.
  (if (local.get $other_offset)
    (then
      (return (call $stock (local.get $time) (local.get $is_local) (local.get $is_summer)
                           (local.get $offset) (local.get $other_offset) (local.get $name)))))
  (global.set $sp (local.tee $answer (i32.sub (global.get $sp) (i32.const 16))))
  (i64.store (local.get $answer) (local.get $time))
  (call $call_host (global.get $localTime) (local.get $answer))
  (i32.store (local.get $is_summer) (i32.load (local.get $answer)))
  (i32.store (local.get $offset) (i32.load offset=4 (local.get $answer)))
  (i32.store (local.get $name) (i32.load offset=8 (local.get $answer)))
  (global.set $sp (i32.add (local.get $answer) (i32.const 16))))
