module WorkbenchHost
  class MinitestReporter < ::Minitest::AbstractReporter
    def record(result)
      error = result.failure
      name = "#{result.klass}##{result.name}".sub(/#test_\d{4}_/, " ")
      return TestResults.skipped if result.skipped?
      return TestResults.passed unless error
      return TestResults.raised(name, error.error) if ::Minitest::UnexpectedError === error
      TestResults.failed(name, error.message, error.backtrace)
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
