;; Runs each fiber in a loop that rewinds its spilled levels, and shows the garbage collector every
;; saved call. Stock ruby.wasm overlooks those of a waiting fiber, and frees what only they hold.
(import "ruby" "rb_current_ec_noinline" (func $current_ec (result i32)))
(import "ruby" "rb_ec_initialize_vm_stack" (func $initialize_vm_stack (param i32 i32 i32)))
(import "ruby" "rb_gc_mark_locations" (func $mark_locations (param i32 i32)))
(import "stock" "rb_abi_guest_rb_eval_string_protect" (func $stock.evaluate (param i32 i32)))
(import "stock" "rb_abi_guest_ruby_init" (func $stock.init (param i32)))
(import "stock" "rb_ec_clear_vm_stack" (func $stock.clear_vm_stack (param i32)))
(import "stock" "rb_gc_mark_machine_context" (func $stock.mark_machine_context (param i32)))
(import "stock" "rb_wasm_scan_locals" (func $stock.scan_locals (param i32)))
(import "stock" "rb_wasm_swapcontext" (func $stock.swapcontext (param i32 i32)))

;; The low end of the running fiber's C stack. Its header holds, by offset:
;;   0  an Asyncify top   4  unused   8  the Asyncify buffer of the fiber while it waits
(global $area (mut i32) (i32.const 0))
(global $floor (mut i32) (i32.const 0))
(global $HEADER_BYTES i32 (i32.const 16))

;; About a fifth of what the engine's stack holds on an iPhone.
(global $LEVELS_PER_SPILL i32 (i32.const 24))
(global $UNLIMITED i32 (i32.const 0x10000000))

(func $use_area (param $low_end i32)
  (global.set $area (local.get $low_end))
  (global.set $floor (i32.add (local.get $low_end) (global.get $HEADER_BYTES))))

(func $area_of (param $ec i32) (result i32)
  (local $size i32)
  (local.set $size (i32.load (i32.add (local.get $ec) (global.get $EC_STACK_SIZE))))
  (if (i32.eqz (local.get $size)) (then (return (global.get $ROOT_STACK))))
  (i32.sub (i32.load (i32.add (local.get $ec) (global.get $EC_STACK_START))) (local.get $size)))

;; The root fiber runs only our own Ruby, and never spills.
(func $enter_root_fiber
  (call $use_area (global.get $ROOT_STACK))
  (global.set $free_levels (global.get $UNLIMITED)))

(func (export "replace:rb_abi_guest_ruby_init") (param i32)
  (call $enter_root_fiber)
  (call $stock.init (local.get 0)))

;; A snapshot keeps no globals, so the first call sets them. Later, JavaScript may have thrown out of
;; a fiber, whose loop is then gone, so nothing may spill.
(func (export "replace:rb_abi_guest_rb_eval_string_protect") (param i32 i32)
  (if (i32.eqz (global.get $area)) (then (call $enter_root_fiber)))
  (global.set $free_levels (global.get $UNLIMITED))
  (call $stock.evaluate (local.get 0) (local.get 1)))

(func (export "replace:rb_fiber_start") (param $fiber i32)
  (local $level i32)
  (global.set $free_levels (global.get $LEVELS_PER_SPILL))
  (if (global.get $state)
    (then
      (global.set $floor (call $pop))
      (global.set $area (call $pop))
      (global.set $returned (call $rewind_level (local.tee $level (call $pop)))))
    (else
      (call $lend_large_stack (call $current_ec))
      (call $use_area (call $area_of (call $current_ec)))
      (call $level.rb_fiber_start (local.get $fiber))))
  (block $switch_fiber
    (loop $next_level
      (if (global.get $is_spilling)
        (then (call $finish_spilling) (global.set $callee (global.get $NOT_STARTED)))
        (else
          (if (global.get $jump)
            (then (global.set $callee (global.get $JUMPED)))
            (else
              (br_if $switch_fiber (global.get $state))
              (global.set $callee (global.get $RETURNED))))))
      (global.set $returned (call $rewind_level (local.tee $level (call $unspill_level))))
      (br $next_level)))
  (call $push (local.get $level))
  (call $push (global.get $area))
  (call $push (global.get $floor))
  (call $enter_root_fiber))

;; One fiber at a time has the large stack: the first to start while it is free, as a script does.
(global $large_stack_owner (mut i32) (i32.const 0))

(func $lend_large_stack (param $ec i32)
  (if (global.get $large_stack_owner) (then (return)))
  (global.set $large_stack_owner (local.get $ec))
  (global.set $sp (global.get $ROOT_STACK))
  (i32.store (i32.add (local.get $ec) (global.get $EC_STACK_START)) (global.get $sp))
  (i32.store (i32.add (local.get $ec) (global.get $EC_STACK_SIZE))
             (i32.sub (global.get $sp) (global.get $LARGE_MACHINE_STACK)))
  (call $initialize_vm_stack (local.get $ec) (global.get $LARGE_VM_STACK)
        (i32.div_u (i32.sub (global.get $LARGE_MACHINE_STACK) (global.get $LARGE_VM_STACK))
                   (i32.const 4))))

(func (export "replace:rb_ec_clear_vm_stack") (param $ec i32)
  (if (i32.eq (local.get $ec) (global.get $large_stack_owner))
    (then (global.set $large_stack_owner (i32.const 0))))
  (call $stock.clear_vm_stack (local.get $ec)))

;; Points the buffer that Ruby has begun to unwind into at the free part of the fiber's stack.
(func $unwind_above_floor
  (i32.store (global.get $buffer) (global.get $floor))
  (i32.store offset=4 (global.get $buffer) (global.get $sp)))

(func (export "replace:rb_wasm_swapcontext") (param i32 i32)
  (call $stock.swapcontext (local.get 0) (local.get 1))
  (if (global.get $state)
    (then
      (call $unwind_above_floor)
      (i32.store offset=8 (global.get $area) (global.get $buffer)))))

;; Marks a waiting fiber.
(func (export "replace:rb_gc_mark_machine_context") (param $ec i32)
  (local $low_end i32)
  (local.set $low_end (call $area_of (local.get $ec)))
  (call $stock.mark_machine_context (local.get $ec))
  (call $mark_locations (local.get $low_end) (i32.load (i32.load offset=8 (local.get $low_end)))))

;; To mark the running fiber, Ruby unwinds it, rewinds it and passes the saved range to $scan.
(import "stock" "asyncify_start_rewind" (func $stock.start_rewind (param i32)))
(global $saved_end (mut i32) (i32.const 0))

(func (export "replace:asyncify_start_rewind") (param i32)
  (call $stock.start_rewind (local.get 0))
  (global.set $saved_end (call $top)))

(func (export "replace:rb_wasm_scan_locals") (param $scan i32)
  (call $stock.scan_locals (local.get $scan))
  (if (global.get $state)
    (then (call $unwind_above_floor))
    (else
      (call_indirect (param i32 i32) (global.get $area) (global.get $saved_end) (local.get $scan)))))
