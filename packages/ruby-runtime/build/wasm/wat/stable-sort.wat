;; Ruby leaves the order of ties to the C library. Linux has a merge sort, which keeps them in
;; place, and the quicksort of the wasm shuffles them, which shows in a learner's ranking. This
;; merge sort makes the same comparisons as Linux's.
;;
;; A comparison runs Ruby, which may unwind and rewind. A caller passes the same arguments when it
;; rewinds, so only the other locals are saved.
(import "ruby" "rb_alloc_tmp_buffer" (func $allocate (param i32 i32) (result i32)))
(import "ruby" "rb_free_tmp_buffer" (func $free (param i32)))

;; A job lies on the C stack and holds, by offset:
;;   0  the Ruby object that owns the spare room, so that it is collected if a comparison raises
;;   4  the spare room   8  the size of an item   12  the comparison   16  its last argument
(func (export "replace:ruby_qsort")
  (param $items i32) (param $count i32) (param $size i32) (param $compare i32) (param $data i32)
  (local $job i32)
  (if (global.get $state)
    (then (local.set $job (call $pop)))
    (else
      (if (i32.lt_u (local.get $count) (i32.const 2)) (then (return)))
      (global.set $sp (local.tee $job (i32.sub (global.get $sp) (i32.const 160))))
      (i64.store (local.get $job) (i64.const 0))
      (i32.store offset=8 (local.get $job) (local.get $size))
      (i32.store offset=12 (local.get $job) (local.get $compare))
      (i32.store offset=16 (local.get $job) (local.get $data))
      ;; A short list has its spare room in the rest of the job.
      (if (i32.le_u (i32.mul (local.get $count) (local.get $size)) (i32.const 128))
        (then (i32.store offset=4 (local.get $job) (i32.add (local.get $job) (i32.const 32)))))))
  (block $unwind
    (if (i32.eqz (i32.load offset=4 (local.get $job)))
      (then
        (local.set $data
          (call $allocate (local.get $job) (i32.mul (local.get $count) (local.get $size))))
        (br_if $unwind (global.get $state))
        (i32.store offset=4 (local.get $job) (local.get $data))))
    (call $sort (local.get $job) (local.get $items) (local.get $count))
    (br_if $unwind (global.get $state))
    (call $free (local.get $job))
    (global.set $sp (i32.add (local.get $job) (i32.const 160)))
    (return))
  (call $push (local.get $job)))

;; Sorts at least two items in three steps: the left half, the right half, and their merge.
(func $sort (param $job i32) (param $items i32) (param $count i32)
  (local $step i32) (local $size i32) (local $half i32) (local $middle i32)
  (if (global.get $state) (then (local.set $step (call $pop))))
  (local.set $size (i32.load offset=8 (local.get $job)))
  (local.set $half (i32.shr_u (local.get $count) (i32.const 1)))
  (local.set $middle (i32.add (local.get $items) (i32.mul (local.get $half) (local.get $size))))
  (block $unwind
    (if (i32.and (i32.eqz (local.get $step)) (i32.gt_u (local.get $count) (i32.const 3)))
      (then
        (call $sort (local.get $job) (local.get $items) (local.get $half))
        (br_if $unwind (global.get $state))))
    (if (i32.and (i32.le_u (local.get $step) (i32.const 1))
                 (i32.gt_u (local.get $count) (i32.const 2)))
      (then
        (local.set $step (i32.const 1))
        (call $sort (local.get $job) (local.get $middle)
                    (i32.sub (local.get $count) (local.get $half)))
        (br_if $unwind (global.get $state))))
    (local.set $step (i32.const 2))
    (call $merge (local.get $job) (local.get $items) (local.get $middle)
                 (i32.add (local.get $items) (i32.mul (local.get $count) (local.get $size))))
    (br_if $unwind (global.get $state))
    (return))
  (call $push (local.get $step)))

;; Merges into the spare room and copies back, so that the list is whole during each comparison.
(func $merge (param $job i32) (param $start i32) (param $middle i32) (param $end i32)
  (local $left i32) (local $right i32) (local $to i32) (local $from i32)
  (local $size i32) (local $order i32)
  (local.set $size (i32.load offset=8 (local.get $job)))
  (if (global.get $state)
    (then
      (local.set $to (call $pop))
      (local.set $right (call $pop))
      (local.set $left (call $pop)))
    (else
      (local.set $to (i32.load offset=4 (local.get $job)))
      (local.set $right (local.get $middle))
      (local.set $left (local.get $start))))
  ;; Once the left half has run out, the rest of the right half is already in place.
  (loop $next
    (local.set $order (i32.const 0))
    (if (i32.lt_u (local.get $right) (local.get $end))
      (then
        (local.set $order
          (call_indirect (param i32 i32 i32) (result i32)
            (local.get $left) (local.get $right) (i32.load offset=16 (local.get $job))
            (i32.load offset=12 (local.get $job))))
        (if (global.get $state)
          (then
            (call $push (local.get $left))
            (call $push (local.get $right))
            (return (call $push (local.get $to)))))))
    (if (i32.gt_s (local.get $order) (i32.const 0))
      (then (local.set $right (i32.add (local.tee $from (local.get $right)) (local.get $size))))
      (else (local.set $left (i32.add (local.tee $from (local.get $left)) (local.get $size)))))
    (block $copied
      (if (i32.eq (local.get $size) (i32.const 4))
        (then (i32.store (local.get $to) (i32.load (local.get $from))) (br $copied)))
      (if (i32.eq (local.get $size) (i32.const 8))
        (then (i64.store (local.get $to) (i64.load (local.get $from))) (br $copied)))
      (memory.copy (local.get $to) (local.get $from) (local.get $size)))
    (local.set $to (i32.add (local.get $to) (local.get $size)))
    (br_if $next (i32.lt_u (local.get $left) (local.get $middle))))
  (memory.copy (local.get $start) (i32.load offset=4 (local.get $job))
               (i32.sub (local.get $right) (local.get $start))))
