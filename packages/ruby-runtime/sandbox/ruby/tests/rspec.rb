module WorkbenchHost
  module RSpecListener
    class << self
      def example_started(notification)
        TestResults.started(notification.example.full_description, notification.example.location)
      end

      def example_passed(_) = TestResults.passed

      def example_pending(_) = TestResults.skipped

      def example_failed(notification)
        example = notification.example
        error = example.exception
        error = error.all_exceptions.first while error.respond_to?(:all_exceptions)
        return TestResults.raised(example.full_description, error) unless error.class.to_s.start_with?("RSpec::")
        TestResults.failed(example.full_description, error.message, [*error.backtrace, example.location])
      end
    end
  end

  # Runs what is marked with `xit`, `skip` or `pending`. An example without a body is still skipped,
  # as is one that expects nothing after its `skip`.
  module RSpecUnskipping
    SKIPPED = {}.compare_by_identity

    def skip(message = nil) = SKIPPED[self] = message || "No reason given"
    alias_method :pending, :skip

    def expect(...)
      SKIPPED.delete(self)
      super
    end

    def self.unmark(group)
      written = group.examples.select { it.metadata[:block] }
      [group, *written].each { it.metadata.update(skip: false, pending: false) }
      group.children.each { unmark(it) }
    end
  end

  ::RSpec.configure do |config|
    if Project.run_skipped?
      config.include(RSpecUnskipping)
      config.after { |example| example.execution_result.pending_message ||= RSpecUnskipping::SKIPPED[self] }
    end
    # Asking for the reporter any earlier would fix its format before `.rspec` is read.
    config.before(:suite) do
      config.reporter.register_listener(RSpecListener, *RSpecListener.singleton_methods)
      ::RSpec.world.example_groups.each { RSpecUnskipping.unmark(it) } if Project.run_skipped?
    end
  end
  ::RSpec::Core::Runner.autorun if Project.test_file?
end
