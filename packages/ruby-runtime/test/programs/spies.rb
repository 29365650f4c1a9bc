# Replaces every method of the core classes with one that, while $spying, notes its name in
# CALLED. A `method_missing` at the top level does the same.
CALLED = {}
note = CALLED.method(:store)
modules = [
  BasicObject, Kernel, Module, Class, Comparable, Enumerable, NilClass, Numeric, Integer, Float, String,
  Symbol, Regexp, MatchData, Array, Hash, Set, Range, Struct, Data, Binding, Enumerator, Fiber, IO, File,
  Dir, Time, Process, Signal, GC, ObjectSpace, TracePoint
]
# These look at their caller's frame, or are needed to go on replacing.
spared = %i[
  binding block_given? lambda proc eval local_variables __method__ private public module_function
  define_method method_added singleton_method_added method_missing initialize __send__ __id__ object_id
]
spies = (modules + modules.map(&:singleton_class)).flat_map do |owner|
  names = owner.instance_methods(false) + owner.private_instance_methods(false) - spared
  names.map { [owner, it, "#{owner}##{it}".freeze, owner.instance_method(it)] }
end

$VERBOSE = nil
spies.each do |owner, name, label, original|
  owner.define_method(name) do |*arguments, **options, &block|
    note.(label, true) if $spying
    original.bind_call(self, *arguments, **options, &block)
  end
end
Object.define_method(:method_missing) do |name, *arguments|
  note.("missing #{name}", true) if $spying
  super(name, *arguments)
end
