module WorkbenchHost
  # A test's tool loads its framework before the file, so the file need not require it. Minitest has
  # `describe` too, so here a framework is loaded only when the file uses a name that is missing.
  module TestFile
    FEATURES = { RSpec: "rspec/core", Minitest: "minitest/autorun" }
    RSPEC_METHODS = %i[describe xdescribe fdescribe context shared_examples shared_examples_for shared_context]

    module MissingConstants
      def const_missing(name)
        FEATURES[name] && Kernel.require(FEATURES[name]) ? Object.const_get(name) : super
      end
    end

    module MissingMethods
      private def method_missing(name, ...)
        RSPEC_METHODS.include?(name) && Kernel.require("rspec/core") ? __send__(name, ...) : super
      end
    end

    class << self
      def prepare(path)
        Module.prepend(MissingConstants, MissingMethods)
        TOPLEVEL_BINDING.receiver.extend(MissingMethods)
        follow_rspec_options if path.downcase.end_with?("_spec.rb") && File.file?(".rspec")
      end

      private

      # `.rspec` usually has `--require spec_helper`, which must come before the spec.
      def follow_rspec_options
        Kernel.require("rspec/core")
        options = ::RSpec::Core::ConfigurationOptions.new(ARGV).options
        ::RSpec.configuration.libs = options[:libs]
        ::RSpec::Core::RubyProject.add_to_load_path("lib", "spec")
        options[:requires].each { Kernel.require(it) }
      end
    end
  end
end
