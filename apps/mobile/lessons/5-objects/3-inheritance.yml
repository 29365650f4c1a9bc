startsFromExample: 1
solution: |
  class Animal
    def speak
      puts "It says #{sound}"
    end
  end

  class Duck < Animal
    def sound
      "quack"
    end
  end

  class Duckling < Duck
    def sound
      "tiny " + super
    end
  end

  Duck.new.speak
  Duckling.new.speak
cases:
  - { call: Duck.new.sound, returns: '"quack"', without: [tiny] }
  - { call: Duckling.new.sound, returns: '"tiny quack"' }
  - { call: "[Duck.superclass, Duckling.superclass]", returns: "[Animal, Duck]" }
