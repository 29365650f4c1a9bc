startsFromExample: 1
solution: |
  module Flying
    def fly
      puts "#{self.class} takes off"
    end
  end

  module Swimming
    def swim
      puts "#{self.class} swims"
    end
  end

  class Duck
    include Flying
    include Swimming
  end

  Duck.new.fly
  Duck.new.swim
cases:
  - { call: Duck.include?(Flying) && Duck.include?(Swimming), returns: true }
  - { call: Duck.new.swim, shows: [swims] }
