module WorkbenchHost
  # Tells the worker how each test went, as a line of fields in base64.
  module TestResults
    DEVICE = File.new("/dev/tests", "a")

    class << self
      def started(name, location) = write("started", name, "", "", location)

      def passed = write("passed")

      def skipped = write("skipped")

      # An assertion did not hold.
      def failed(name, message, backtrace) = write("failed", name, "", message, backtrace&.join("\n"))

      def raised(name, error, message = error.message, backtrace = error.backtrace)
        write("raised", name, error.class, message, backtrace&.join("\n"))
      end

      private

      def write(*fields) = DEVICE.syswrite("#{fields.map { [it.to_s].pack("m0") }.join(" ")}\n")
    end
  end
end
