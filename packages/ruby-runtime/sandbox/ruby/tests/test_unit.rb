module WorkbenchHost
  class TestUnitListener
    Unit = ::Test::Unit

    def attach_to_mediator(mediator)
      faults = []
      mediator.add_listener(Unit::TestCase::STARTED_OBJECT) do |test|
        TestResults.started(test.name, test.class.instance_method(test.method_name).source_location&.first(2)&.join(":"))
      end
      mediator.add_listener(Unit::TestResult::FAULT) { faults << it }
      mediator.add_listener(Unit::TestCase::FINISHED) { record(faults.slice!(0..)) }
      # A class's `startup` or `shutdown` fails outside any test.
      mediator.add_listener(Unit::TestSuite::FINISHED) { record(faults.slice!(0..)) if faults.any?(&:critical?) }
    end

    private

    def record(faults)
      case fault = faults.find { Unit::Error === it || Unit::Failure === it }
      when Unit::Error then TestResults.raised(fault.test_name, fault.exception)
      when Unit::Failure then TestResults.failed(fault.test_name, fault.message, fault.location)
      else faults.any? { Unit::Omission === it || Unit::Pending === it } ? TestResults.skipped : TestResults.passed
      end
    end
  end

  # Goes on past `omit` and `pend`. A test that then asserts nothing is still omitted.
  module TestUnitUnskipping
    ASSERTIONS_BEFORE = {}.compare_by_identity

    def omit(_message = nil)
      ASSERTIONS_BEFORE[self] ||= current_result.assertion_count
      yield if block_given?
    end
    alias_method :pend, :omit

    private def run_test
      super
      raise ::Test::Unit::OmittedError, "omitted." if ASSERTIONS_BEFORE[self] == current_result.assertion_count
    end
  end

  ::Test::Unit::AutoRunner.prepare { it.listeners << TestUnitListener.new }
  ::Test::Unit::TestCase.prepend(TestUnitUnskipping) if Project.run_skipped?
end
