;; The interpreter's jump buffers lie on the C stack, and all others are allocated.
(import "ruby" "rb_current_ec_noinline" (func $current_ec (result i32)))
(import "ruby" "ruby_xfree" (func $free (param i32)))

(func (export "free_unless_on_stack") (param $address i32)
  (if (i32.or (i32.lt_u (local.get $address) (global.get $sp))
              (i32.ge_u (local.get $address)
                        (i32.load (i32.add (call $current_ec) (global.get $EC_STACK_START)))))
    (then (call $free (local.get $address)))))
