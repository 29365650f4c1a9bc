module WorkbenchHost
  class MinitestReporter < ::Minitest::AbstractReporter
    def prerecord(suite, test)
      location = suite.instance_method(test).source_location if suite.method_defined?(test)
      TestResults.started(name_of(suite, test), location&.first(2)&.join(":"))
    end

    def record(result)
      error = result.failure
      name = name_of(result.klass, result.name)
      return TestResults.skipped if result.skipped?
      return TestResults.passed unless error
      return record_error(name, error.error) if ::Minitest::UnexpectedError === error
      TestResults.failed(name, error.message, error.backtrace)
    end

    private

    # A spec's `it "adds"` is a method called `test_0001_adds`.
    def name_of(suite, test) = "#{suite}##{test}".sub(/#test_\d{4}_/, " ")

    # Minitest replaces an overflow's message, and draws a bracket beside its frames.
    def record_error(name, error)
      return TestResults.raised(name, error) unless SystemStackError === error
      TestResults.raised(name, error, "stack level too deep", error.backtrace.map { it.delete_prefix(" | ") })
    end
  end

  # Goes on past `skip`. A test that then asserts nothing is still skipped.
  module MinitestUnskipping
    SKIPPED = {}.compare_by_identity

    def skip(message = nil, *) = SKIPPED[self] = message || "Skipped, no message given"

    def before_teardown
      super
      raise ::Minitest::Skip, SKIPPED[self] if SKIPPED[self] && assertions == 0 && failures.empty?
    end
  end

  # The last plugin, since minitest-reporters replaces the reporters that it finds.
  ::Minitest.define_singleton_method(:plugin_workbench_init) { |_| reporter << MinitestReporter.new }
  ::Minitest.extensions << "workbench"
  ::Minitest::Test.prepend(MinitestUnskipping) if Project.run_skipped?
  ::Minitest.autorun if Project.test_file?
end
