;; Around each unbuffered write, Ruby takes a lock, asks the fiber scheduler and prepares to block.
;; A write here never blocks and is all or nothing, so it is made at once. If it fails, Ruby's own
;; code tries again and raises.
(import "ruby" "write" (func $write (param i32 i32 i32) (result i32)))
(import "stock" "io_binwrite" (func $stock.binwrite (param i32 i32 i32 i32) (result i32)))

(global $FMODE_SYNC i32 (i32.const 8))

;; In `struct rb_io`, `fd` is at offset 8, `mode` at 12 and `wbuf.len` at 40.
(func (export "replace:io_binwrite")
  (param $bytes i32) (param $size i32) (param $io i32) (param $may_buffer i32) (result i32)
  (block $indirect
    (br_if $indirect (i32.ne (global.get $state) (global.get $RUNNING)))
    (br_if $indirect (i32.or (local.get $may_buffer) (i32.load offset=40 (local.get $io))))
    (br_if $indirect (i32.eqz (i32.and (i32.load offset=12 (local.get $io)) (global.get $FMODE_SYNC))))
    (br_if $indirect (i32.eqz (local.get $size)))
    (br_if $indirect
      (i32.ne (call $write (i32.load offset=8 (local.get $io)) (local.get $bytes) (local.get $size))
              (local.get $size)))
    (return (local.get $size)))
  (call $stock.binwrite (local.get $bytes) (local.get $size) (local.get $io) (local.get $may_buffer)))
