;; Wraps one of Ruby's functions as a level. deep-stack.ts fills in the blanks in braces.
(import "stock" "{name}" (func $stock.{name} {signature}))

(func $level.{name} {export} {signature}
  (local $entry_sp i32)
  (local $result i32)
  (local.set $entry_sp (global.get $sp))
  ;; Nearly always there is room, and nothing is being rewound.
  (if (i32.or (i32.or (global.get $state) (i32.le_s (global.get $free_levels) (i32.const 0)))
              (i32.lt_u (local.get $entry_sp)
                        (i32.add (global.get $floor) (global.get $RESERVE_BYTES))))
    (then (local.set $entry_sp (call $enter_level (i32.const {mayOverflow})))))
  (if (local.get $entry_sp)
    (then
      (global.set $free_levels (i32.sub (global.get $free_levels) (i32.const 1)))
      (loop $call
        (call $stock.{name} {arguments})
        {keepResult}
        (if (global.get $state)
          (then
            (br_if $call (call $catch_jump (local.get $entry_sp)))
            (call $save_level (local.get $entry_sp) (i32.const {id})))))
      (global.set $free_levels (i32.add (global.get $free_levels) (i32.const 1))))
    (else
      (local.set $result (global.get $returned))))
  {giveResult})
