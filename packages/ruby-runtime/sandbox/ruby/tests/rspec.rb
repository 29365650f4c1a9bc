module WorkbenchHost
  module RSpecListener
    class << self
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

  # Runs what is marked with `xit`, `skip` or `pending`. An example without a body is still skipped.
  module RSpecUnskipping
    def skip(*) = nil

    def pending(*) = nil

    def self.unmark(group)
      written = group.examples.select { it.metadata[:block] }
      [group, *written].each { it.metadata.update(skip: false, pending: false) }
      group.children.each { unmark(it) }
    end
  end

  ::RSpec.configure do |config|
    config.include(RSpecUnskipping) if Project.run_skipped?
    # Asking for the reporter any earlier would fix its format before `.rspec` is read.
    config.before(:suite) do
      config.reporter.register_listener(RSpecListener, :example_passed, :example_pending, :example_failed)
      ::RSpec.world.example_groups.each { RSpecUnskipping.unmark(it) } if Project.run_skipped?
    end
  end
  ::RSpec::Core::Runner.autorun if Project.test_file?
end
