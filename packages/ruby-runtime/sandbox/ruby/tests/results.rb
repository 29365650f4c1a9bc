module WorkbenchHost
  # Tells the worker how each test went, as a line of fields in base64.
  module TestResults
    DEVICE = File.new("/dev/tests", "a")

    class << self
      def passed = write("passed")

      def skipped = write("skipped")

      # An assertion did not hold.
      def failed(name, message, backtrace) = write("failed", name, "", message, backtrace&.join("\n"))

      def raised(name, error) = write("raised", name, error.class, error.message, error.backtrace&.join("\n"))

      private

      def write(*fields) = DEVICE.syswrite("#{fields.map { [it.to_s].pack("m0") }.join(" ")}\n")
    end
  end
end
