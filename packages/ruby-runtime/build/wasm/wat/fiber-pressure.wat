;; The garbage collector does not count a fiber's stack, so abandoned enumerators would fill the
;; memory before it ran. Each new fiber now counts as 2 MB: Ruby allocates that, and C frees it.
(import "ruby" "ruby_xmalloc" (func $allocate_counted (param i32) (result i32)))
(import "ruby" "free" (func $free_uncounted (param i32)))
(import "stock" "fiber_initialize" (func $stock (param i32 i32 i32 i32) (result i32)))

(global $PIECES i32 (i32.const 32))
(global $PIECE_BYTES i32 (i32.const 65536))

(func (export "replace:fiber_initialize") (param i32 i32 i32 i32) (result i32)
  (local $pieces_left i32) (local $result i32)
  (local.set $pieces_left (global.get $PIECES))
  (if (global.get $state) (then (local.set $pieces_left (call $pop))))
  (block $unwind
    (loop $next
      (if (local.get $pieces_left)
        (then
          (local.set $result (call $allocate_counted (global.get $PIECE_BYTES)))
          (br_if $unwind (global.get $state))
          (call $free_uncounted (local.get $result))
          (local.set $pieces_left (i32.sub (local.get $pieces_left) (i32.const 1)))
          (br $next))))
    (local.set $result (call $stock (local.get 0) (local.get 1) (local.get 2) (local.get 3))))
  (if (global.get $state) (then (call $push (local.get $pieces_left))))
  (local.get $result))
