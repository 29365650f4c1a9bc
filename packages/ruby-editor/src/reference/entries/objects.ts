import type { Entry } from "../entry.ts";

export const OBJECTS: Entry[] = [
  {
    names: ["new"],
    summary: "Makes an object of this class, and hands the values to its initialize.",
    example:
      'class Cat\n  def initialize(name)\n    puts "Hello, #{name}"\n  end\nend\nCat.new("Tom")',
    result: "Hello, Tom",
  },
  {
    names: ["class"],
    summary: "Gives the class of a value, which says what kind of thing it is.",
    example: '["5".class, 5.class]',
    result: "=> [String, Integer]",
  },
  {
    names: ["superclass"],
    summary: "Gives the class that this class inherits from.",
    example: "Integer.superclass",
    result: "=> Numeric",
  },
  {
    names: ["ancestors"],
    summary: "Lists the classes and modules in which Ruby looks for a method, in order.",
    example: "Integer.ancestors.include?(Comparable)",
    result: "=> true",
  },
  {
    names: ["to_s"],
    summary: "Converts a value to text.",
    example: '42.to_s + "!"',
    result: '=> "42!"',
  },
  {
    names: ["inspect"],
    summary: "Gives a value as text, the way it is written in code.",
    example: 'puts [1, "a", nil].inspect',
    result: '[1, "a", nil]',
  },
  {
    names: ["nil?"],
    summary: "Says whether the value is nil.",
    example: "[nil.nil?, 0.nil?]",
    result: "=> [true, false]",
  },
  {
    names: ["is_a?", "kind_of?"],
    summary: "Says whether the value belongs to a class, or to one that inherits from it.",
    example: "5.is_a?(Numeric)",
    result: "=> true",
  },
  {
    names: ["instance_of?"],
    summary: "Says whether the value belongs to exactly this class.",
    example: "5.instance_of?(Numeric)",
    result: "=> false",
  },
  {
    names: ["respond_to?"],
    summary: "Says whether the value has a method of this name.",
    example: '"hi".respond_to?(:upcase)',
    result: "=> true",
  },
  {
    names: ["methods"],
    summary: "Lists the names of the methods that a value has.",
    example: "5.methods.include?(:even?)",
    result: "=> true",
  },
  {
    names: ["method"],
    summary: "Gives one of a value's methods as an object that you can call later.",
    example: 'shout = "hi".method(:upcase)\nshout.call',
    result: '=> "HI"',
  },
  {
    names: ["send", "public_send"],
    summary: "Calls the method whose name you give.",
    example: '"hi".send(:upcase)',
    result: '=> "HI"',
  },
  {
    names: ["call"],
    summary: "Runs a lambda, proc or block with these values.",
    example: "add = ->(a, b) { a + b }\nadd.call(2, 3)",
    result: "=> 5",
  },
  {
    names: ["object_id"],
    summary: "Gives a number that no other object has.",
    example: 'a = "hi"\nb = a\na.object_id == b.object_id',
    result: "=> true",
  },
  {
    names: ["equal?"],
    summary: "Says whether two values are the very same object.",
    example: "[1].equal?([1])",
    result: "=> false",
  },
  {
    names: ["eql?"],
    summary: "Says whether two values are equal and of the same class.",
    example: "[1 == 1.0, 1.eql?(1.0)]",
    result: "=> [true, false]",
  },
  {
    names: ["dup", "clone"],
    summary: "Makes a copy, so that changing one leaves the other alone.",
    example: "a = [1, 2]\na.dup.push(3)\na",
    result: "=> [1, 2]",
  },
  {
    names: ["freeze"],
    summary: "Stops an object from being changed any more.",
    example: 'names = ["Ada"].freeze\nnames.frozen?',
    result: "=> true",
  },
  {
    names: ["frozen?"],
    summary: "Says whether an object can no longer be changed.",
    example: "[:name.frozen?, [].frozen?]",
    result: "=> [true, false]",
  },
  {
    names: ["tap"],
    summary: "Hands the value to a block, and then gives the same value back.",
    example: "[3, 1].tap { |list| list << 2 }.sort",
    result: "=> [1, 2, 3]",
  },
  {
    names: ["then", "yield_self"],
    summary: "Hands the value to a block, and gives the block's result.",
    example: "3.then { |n| n * 2 }",
    result: "=> 6",
  },
  {
    names: ["extend"],
    summary: "Gives one object or class the methods of a module.",
    example: 'module Loud\n  def shout = "HEY"\nend\nObject.new.extend(Loud).shout',
    result: '=> "HEY"',
  },
  {
    names: ["instance_variables"],
    summary: "Lists the names of an object's @variables.",
    example: "class Cat\n  def initialize = @age = 3\nend\nCat.new.instance_variables",
    result: "=> [:@age]",
  },
  {
    names: ["instance_variable_get", "instance_variable_set"],
    summary: "Reads or sets an object's @variable from outside, by its name.",
    example:
      "cat = Object.new\ncat.instance_variable_set(:@age, 3)\ncat.instance_variable_get(:@age)",
    result: "=> 3",
  },
  {
    names: ["between?"],
    summary: "Says whether the value lies between two others, counting both.",
    example: "5.between?(1, 10)",
    result: "=> true",
  },
  {
    names: ["clamp"],
    summary: "Keeps a value between a lowest and a highest.",
    example: "15.clamp(1, 10)",
    result: "=> 10",
  },
  {
    names: ["message"],
    summary: "Gives the text of an error.",
    example: "begin\n  1 / 0\nrescue => error\n  error.message\nend",
    result: '=> "divided by 0"',
  },
];
