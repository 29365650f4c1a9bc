# For each task: a right answer that differs from its solution, and plausible wrong ones.
hello:
  right: |
    print "Well, HELLO there... "
    print "and goodbye"
  wrong:
    - |
      puts "Hello, world!"
    - |
      puts hello
      puts goodbye
numbers:
  right: |
    print "Seconds: ", 3600.0 * 24 * 7, "\n"
    puts "200 minutes is #{200 / 60}h#{200 % 60}m"
  wrong:
    - |
      puts 24 * 60 * 60
      puts 200 / 60
      puts 200 % 60
    - |
      puts 7 * 24 * 60 * 60
      puts 200 / 60.0
      puts 200 % 60
variables:
  right: |
    width, length = 4, 7
    area = length * width
    puts "Area: #{area} m2"
    width = width + 2
    puts "Now: #{length * width} m2"
  wrong:
    - |
      width = 4
      length = 7
      area = width * length
      puts area
      width += 2
      puts area
    - |
      width = 4
      length = 7
      puts width * length
      puts length * (width + 2)
strings:
  right: |
    title = "programming".upcase
    puts "  #{title}\n  #{"".ljust(title.size, "=")}"
  wrong:
    - |
      word = "programming"
      word.upcase
      puts word
      puts "=" * word.length
    - |
      puts "PROGRAMMING"
      puts "=" * 10
input:
  right: |
    bill = Float(gets)
    people = Integer(gets)
    puts "#{people} people pay $#{"%.2f" % (bill / people)} each."
  wrong:
    - |
      bill = gets.to_i
      people = gets.to_i
      puts bill / people
    - |
      bill = gets.to_i
      people = gets.to_f
      puts bill / people
error-messages:
  right: |
    name = "Ada"
    age = 36
    puts name.upcase
    puts "Next year: " + (age + 1).to_s
  wrong:
    - |
      name = "Ada"
      age = 36
      puts name.upcase
      puts "Next year: " + (age + 1)
    - |
      name = "Ada"
      age = 36
      puts name.upcase
      puts "Next year: " + age.to_s + "1"
true-and-false:
  right: |
    puts "Type a password, and I say true or false:"
    typed = gets.strip
    puts "Strong enough: #{!(typed.size < 8 || typed == "password")}"
  wrong:
    - |
      word = gets.chomp
      puts word.length > 8 && word != "password"
    - |
      word = gets
      puts word.length >= 8 && word != "password"
if:
  right: |
    puts "Positive, negative or zero? Give me a number."
    n = gets.to_i
    puts "Zero is neither positive nor negative" if n == 0
    puts "#{n} is greater than zero, so POSITIVE" if n > 0
    puts "Negative!" if n < 0
  wrong:
    - |
      n = gets.to_i
      puts "positive" if n >= 0
      puts "negative" if n < 0
      puts "zero" if n == 0
    - |
      if gets.to_i > 0
        puts "positive"
      else
        puts "negative"
      end
case:
  right: |
    seasons = %w[Winter Spring Summer Fall]
    puts "That is in #{seasons[gets.to_i % 12 / 3]}."
  wrong:
    - |
      case gets.to_i
      when 3..5 then puts "spring"
      when 6..8 then puts "summer"
      when 9..11 then puts "autumn"
      when 12..2 then puts "winter"
      end
    - |
      case gets.chomp
      when 3..5 then puts "spring"
      when 6..8 then puts "summer"
      when 9..11 then puts "autumn"
      else puts "winter"
      end
counting:
  right: |
    height = gets.to_i
    puts "Here it is:"
    height.times { |i| puts ("* " * (i + 1)).center(20) }
  wrong:
    - |
      gets.to_i.times { |i| puts "*" * i }
    - |
      rows = gets.to_i
      rows.times { puts "*" * rows }
while:
  right: |
    numbers = []
    while (n = gets.to_i) != 0
      numbers << n
    end
    puts "#{numbers.join(" + ")} = #{numbers.sum}"
  wrong:
    - |
      total = 0
      loop do
        n = gets.to_i
        break if n == 0
        total = n
      end
      puts total
    - |
      total = 0
      loop do
        n = gets.chomp
        total += n.to_i
        puts total
        break if n == 0
      end
arrays:
  right: |
    menu = [gets.chomp, gets.chomp, gets.chomp]
    p menu
    p menu.sort.map(&:capitalize)
  wrong:
    - |
      dinners = [gets, gets, gets]
      dinners.sort
      puts dinners
    - |
      puts ["soup", "curry", "pasta"].sort
each:
  right: |
    gets.chomp.split(" ").each_with_index do |word, i|
      puts "#{i + 1}. There are #{word.size} letters in '#{word}'"
    end
  wrong:
    - |
      sentence = gets.chomp
      sentence.split.each { |word| puts "#{word} #{sentence.length}" }
    - |
      gets.split.each { |word| puts word.length }
map-and-select:
  right: |
    sum = 1.step(gets.to_i, 2).sum { it**2 }
    puts "The sum is #{sum.to_s.sub(/\B(\d{3})$/, ',\1')}."
  wrong:
    - |
      puts (1...gets.to_i).select(&:odd?).map { |n| n * n }.sum
    - |
      puts (1..gets.to_i).select(&:odd?).map { |n| n * 2 }.sum
hashes:
  right: |
    words = { cat: "gato", dog: "perro", bear: "oso" }
    loop do
      print "Next word? "
      word = gets.chomp
      puts "#{word} -> #{words.fetch(word.to_sym, "Unknown word")}"
    end
  wrong:
    - |
      words = { cat: "gato", dog: "perro", bear: "oso" }
      puts words[gets.chomp] || "unknown"
    - |
      words = { "cat" => "gato", "dog" => "perro", "bear" => "oso" }
      puts words[gets.chomp]
methods:
  right: |
    def fahrenheit(c)
      puts "Converting #{c}"
      return 32 + c * 9 / 5.0
    end
    print "Degrees? "
    puts fahrenheit(gets.chomp.to_f)
  wrong:
    - |
      def fahrenheit(celsius)
        puts celsius * 1.8 + 32
      end
    - |
      def fahrenheit(celsius)
        (celsius + 32) * 1.8
      end
arguments:
  right: |
    def tip(bill, percent: 10) = (bill * 0.01 * percent).round(2)
  wrong:
    - |
      def tip(bill, percent: 10)
        bill * percent / 100
      end
    - |
      def tip(bill, percent = 10)
        bill * percent / 100.0
      end
blocks:
  right: |
    def each_even(limit)
      (1..limit).each { |n| yield n if n.even? }
    end
  wrong:
    - |
      def each_even(limit)
        (0..limit).each { |n| yield n if n.even? }
      end
    - |
      def each_even(limit)
        (1..limit).each { |n| puts n if n.even? }
      end
classes:
  right: |
    class Dog
      def initialize(name, age) = (@name, @age = name, age)
      def birthday = print("Happy birthday! ", @age = @age.succ, " years. ")
    end
  wrong:
    - |
      class Dog
        def initialize(name, age) = @age = age
        def birthday = puts(@age + 1)
      end
    - |
      class Dog
        def initialize(name, age) = @age = age
        def birthday = puts(age += 1)
      end
attributes:
  right: |
    class Wallet
      attr_reader :coins
      def initialize = @coins = 10
      def earn(amount) = @coins += [amount, 0].max
      def to_s = "Coins: " + coins.to_s
    end
  wrong:
    - |
      class Wallet
        attr_reader :coins
        def initialize = @coins = 10
        def earn(amount) = @coins += amount
        def to_s = "#{@coins} coins"
      end
    - |
      class Wallet
        attr_reader :coins
        def initialize = @coins = 10
        def earn(amount) = @coins += [amount, 0].max
        def to_s = puts("#{@coins} coins")
      end
inheritance:
  right: |
    class Animal
      def speak = puts("It says #{sound}")
    end
    class Duck < Animal
      def sound = "Quack!"
    end
    class Duckling < Duck
      def sound = "Tiny #{super}"
    end
  wrong:
    - |
      class Animal
        def speak = puts("It says #{sound}")
      end
      class Duck < Animal
        def sound = puts("quack")
      end
      class Duckling < Duck
        def sound = "tiny #{super}"
      end
    - |
      class Animal
        def speak = puts("It says #{sound}")
      end
      class Duck < Animal
        def sound = "quack"
      end
      class Duckling < Animal
        def sound = "tiny quack"
      end
modules:
  right: |
    module Flying
      def fly = puts("Up")
    end
    module Swimming
      def swim = print("It SWIMS!")
    end
    class Duck
      include Swimming, Flying
    end
  wrong:
    - |
      module Flying
        def fly = puts("Up")
      end
      module Swimming
        def swim = print("It SWIMS!")
      end
      class Duck
        include Swimming
      end
    - |
      module Flying
        def fly = puts("Up")
      end
      module Swimming
        def self.swim = puts("swims")
      end
      class Duck
        include Flying
        include Swimming
      end
rescue:
  right: |
    def divide(a, b)
      "#{a} / #{b} = #{a / b}"
    rescue ZeroDivisionError => error
      "Oops: #{error.message}"
    end
    puts divide(Integer(gets), Integer(gets))
  wrong:
    - |
      begin
        puts gets.to_i / gets.to_i
      rescue ArgumentError
        puts "Not by zero"
      end
    - |
      begin
        puts gets.to_f / gets.to_f
      rescue ZeroDivisionError
        puts "Not by zero"
      end
files:
  right: |
    File.write("notes.txt", gets, mode: "a")
    p File.read("notes.txt").lines.count
  wrong:
    - |
      File.write("notes.txt", gets)
      puts File.readlines("notes.txt").length
    - |
      File.open("notes.txt", "a") { |file| file.write gets.chomp }
      puts File.readlines("notes.txt").length
guessing-game:
  right: |
    secret = (1..20).to_a.sample
    won = 5.times.any? { gets.to_i == secret }
    puts won ? "YES, well done" : "Out of guesses: #{secret}"
  wrong:
    - |
      secret = rand(1..20)
      tries = 0
      while tries <= 5 && gets.to_i != secret
        tries += 1
      end
      puts tries > 5 ? "It was #{secret}" : "Yes!"
    - |
      secret = rand(1..20)
      (1..5).each do |try|
        guess = gets.to_i
        break puts "It was #{secret}" if try == 5
        break puts "Yes!" if guess == secret
      end
to-do-list:
  right: |
    until (line = gets.to_s.strip) == "q"
      next File.delete("todo.txt") if line == "clear"
      File.open("todo.txt", "a") { |file| file.puts line }
    end
  wrong:
    - |
      tasks = []
      until (line = gets.to_s.strip) == "q"
        tasks.clear if line == "clear"
        tasks << line
        File.write("todo.txt", tasks.join("\n"))
      end
    - |
      tasks = []
      until (line = gets.to_s.strip) == "q"
        next tasks.clear if line == "clear"
        tasks << line
        File.write("todo.txt", tasks.join("\n"))
      end
