# Recurses 2,000 levels through each core method that calls its block with one of a few plain
# argument lists. Prints the methods that fall short, and then how many did not.
LEVELS = 2000
Pair = Struct.new(:a, :b)
Point = Data.define(:x)
File.write("lines.txt", "a\n")

RECEIVERS = [
  -> { [2, 1] }, -> { {a: 1, b: 2} }, -> { 1..2 }, -> { Set[2, 1] }, -> { +"ab" }, -> { 2 }, -> { 1.0 },
  -> { /a/ }, -> { Pair.new(2, 1) }, -> { Point.new(1) }, -> { [2, 1].each }, -> { [2, 1].lazy },
  -> { Object.new }, -> { Class.new }, -> { Mutex.new }
]
ARGUMENTS = [[], [1], [2], [5], [/a/], ["b"], [{a: 1}], [[1]], [Object], [NilClass], [1.0, 1.0]]
LEFT_OUT = %i[display freeze sleep lock irb pry]

CALLS = {
  "loop" => ->(&block) { loop(&block) },
  "catch" => ->(&block) { catch(&block) },
  "eval" => ->(&block) { eval("block.call") },
  "Array.new" => ->(&block) { Array.new(1, &block) },
  "Hash.new" => ->(&block) { Hash.new(&block)[1] },
  "Class.new" => ->(&block) { Class.new(&block) },
  "Enumerator.new" => ->(&block) { Enumerator.new(&block).first },
  "Enumerator.produce" => ->(&block) { Enumerator.produce(&block).first },
  "File.open" => ->(&block) { File.open("lines.txt", &block) },
  "File.foreach" => ->(&block) { File.foreach("lines.txt", &block) },
  "Dir.glob" => ->(&block) { Dir.glob("lines.txt", &block) },
  "Method#call" => ->(&block) { block.method(:call).call },
  "Proc#>>" => ->(&block) { (block >> proc {}).call },
  "Symbol#to_proc" => ->(&block) { [block].map(&:call) }
}

def reaches?(levels, call)
  catch(:bottom) do
    dive = ->(left) { left == 0 ? throw(:bottom, true) : call.() { dive.(left - 1) } }
    dive.(levels)
    false
  end
rescue StandardError, SystemStackError, NotImplementedError
  false
end

$VERBOSE = nil
RECEIVERS.each do |receiver|
  (receiver.().public_methods - LEFT_OUT).each do |name|
    label = "#{receiver.().method(name).owner}##{name}"
    next if CALLS[label]
    calls = ARGUMENTS.map do |arguments|
      lambda do |&block|
        result = receiver.().public_send(name, *arguments, &block)
        result.first(2) if Enumerator === result
      end
    end
    CALLS[label] = calls.find { reaches?(2, it) }
  end
end

deep, shallow = CALLS.compact.keys.partition { reaches?(LEVELS, CALLS[it]) }
p shallow, deep.size
