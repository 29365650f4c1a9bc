;; Ruby runs `END { }` when the VM shuts down, which this one never does. The block now joins the
;; script's exit hooks, an Array whose address the snapshot leaves at $EXIT_HOOKS_SLOT.
(import "ruby" "rb_ary_push" (func $append (param i32 i32) (result i32)))

(func (export "replace:rb_set_end_proc") (param $call i32) (param $block i32)
  (drop (call $append (i32.load (global.get $EXIT_HOOKS_SLOT)) (local.get $block))))
