startsFromExample: 1
solution: |
  class Dog
    def initialize(name, age)
      @name = name
      @age = age
    end

    def birthday
      @age += 1
      puts "#{@name} is now #{@age}"
    end
  end

  rex = Dog.new("Rex", 3)
  rex.birthday
cases:
  - call: |-
      rex = Dog.new("Rex", 3)
      bo = Dog.new("Bo", 10)
      rex.birthday
      bo.birthday
      rex.birthday
    shows: [4, 11, 5]
