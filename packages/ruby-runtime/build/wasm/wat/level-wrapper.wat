;; Wraps one of Ruby's functions as a level. deep-stack.ts fills in the blanks in braces.
(import "stock" "{name}" (func $stock.{name} {signature}))

(func $level.{name} {export} {signature}
  (local $entry_sp i32)
  (local $result i32)
  (if (local.tee $entry_sp (call $enter_level (i32.const {mayOverflow})))
    (then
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
