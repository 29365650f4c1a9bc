# Runs inside the bundled Ruby. Lists what each type of the catalogue responds to, and which
# `require` adds it. "File" is an instance, "File." the class itself, and "main" a bare call.
listed = lambda do |mod, names|
  methods = names.map { mod.instance_method(_1) }.reject { _1.inspect.include?("not-implemented") }
  twins = methods.group_by(&:itself)
  methods.to_h { |method| [method.name.to_s, { parameters: method.parameters, twins: twins[method].map(&:name).sort }] }
end
everything = ->(mod) { listed.(mod, mod.public_instance_methods) }
before = ObjectSpace.each_object(Module).select(&:name).to_h do |mod|
  [mod, [everything.(mod), everything.(mod.singleton_class)]]
end
functions = listed.(Object, Kernel.private_instance_methods.select { Kernel.respond_to?(_1) } | [:pp])
errors = Object.constants.reject { Object.autoload?(_1) }.map { Object.const_get(_1) }.grep(Class).select { _1 < Exception }

lambda do |catalogue|
  types = {}
  record = lambda do |key, methods, library|
    type = types[key] ||= { library:, methods: {} }
    methods.each do |name, method|
      full = key.end_with?(".") ? "#{key}#{name}" : "#{key.sub("main", "Kernel")}##{name}"
      next if catalogue["withheld"].intersect?([name, full])
      next unless name.match?(/\A[a-zA-Z]\w*[?!]?\z/) || name == "[]"
      type[:methods][name] ||= { **method, library: (library unless library == type[:library]) }
    end
  end
  describe = lambda do |name, (instance, singleton), library|
    mod = Object.const_get(name)
    record.(name, instance, library)
    record.("#{name}.", singleton, library)
    types[name][:initialize] = mod.instance_method(:initialize).parameters if mod.is_a?(Class)
    types[name][:parent] = mod.is_a?(Class) ? mod.ancestors.drop(1).grep(Class).map(&:name).find { types.key?(_1) } : nil
    types["#{name}."][:parent] = mod.is_a?(Class) ? (types[name][:parent]&.+(".") || "Class") : "Module"
    types["#{name}."][:constants] ||= mod.constants(false).reject { mod.autoload?(_1) }.sort.to_h do |constant|
      value = mod.const_get(constant)
      [constant, value.is_a?(Module) ? "#{value.name}." : value.class.name]
    end
  end

  names = catalogue["core"] + errors.sort_by { [_1.ancestors.size, _1.name] }.map(&:name).grep_v(/Thread|Queue|Signal|Interrupt/)
  names.each { describe.(_1, before.fetch(Object.const_get(_1)), nil) }
  record.("main", functions, nil)
  body = %i[attr_reader attr_writer attr_accessor include prepend alias_method define_method private_constant
            private_class_method private protected public module_function refine using]
  record.("Module#body", listed.(Module, body), nil)
  catalogue["libraries"].each do |library, classes|
    require library
    (names += classes).each do |name|
      mod = Object.const_get(name)
      describe.(name, [everything.(mod), everything.(mod.singleton_class)], library)
    end
  end
  types["Object."][:constants].merge!(names.grep_v(/::/).to_h { [_1, "#{_1}."] })
  types
end
