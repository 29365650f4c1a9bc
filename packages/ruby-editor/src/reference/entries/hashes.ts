import type { Entry } from "../entry.ts";

export const HASHES: Entry[] = [
  {
    names: ["keys"],
    summary: "Gives the keys as an array.",
    example: "{ a: 1, b: 2 }.keys",
    result: "=> [:a, :b]",
  },
  {
    names: ["values"],
    summary: "Gives the values as an array.",
    example: "{ a: 1, b: 2 }.values",
    result: "=> [1, 2]",
  },
  {
    names: ["each", "each_pair"],
    summary: "Runs the block for each key and its value.",
    example: '{ tea: 2 }.each do |name, price|\n  puts "#{name} costs #{price}"\nend',
    result: "tea costs 2",
  },
  {
    names: ["each_key"],
    summary: "Runs the block for each key.",
    example: "{ a: 1 }.each_key { |key| p key }",
    result: ":a",
  },
  {
    names: ["each_value"],
    summary: "Runs the block for each value.",
    example: "{ a: 1 }.each_value { |n| p n }",
    result: "1",
  },
  {
    names: ["key?", "has_key?", "include?", "member?"],
    summary: "Says whether the hash has this key.",
    example: "{ a: 1 }.key?(:a)",
    result: "=> true",
  },
  {
    names: ["value?", "has_value?"],
    summary: "Says whether the hash has this value.",
    example: "{ a: 1 }.value?(2)",
    result: "=> false",
  },
  {
    names: ["key"],
    summary: "Gives the first key that has this value, or nil.",
    example: "{ a: 1, b: 2 }.key(2)",
    result: "=> :b",
  },
  {
    names: ["fetch"],
    summary: "Gives a key's value; if there is none, it gives your default or raises an error.",
    example: "{ a: 1 }.fetch(:b, 0)",
    result: "=> 0",
  },
  {
    names: ["dig"],
    summary: "Follows keys or positions into nested data, and gives nil if one is missing.",
    example: "{ cat: { age: 3 } }.dig(:cat, :age)",
    result: "=> 3",
  },
  {
    names: ["values_at"],
    summary: "Gives the values of these keys.",
    example: "{ a: 1, b: 2 }.values_at(:b, :a)",
    result: "=> [2, 1]",
  },
  {
    names: ["slice"],
    summary: "Gives a hash with only these keys.",
    example: "{ a: 1, b: 2 }.slice(:a)",
    result: "=> {a: 1}",
  },
  {
    names: ["store"],
    summary: "Sets a key's value, as hash[key] = value does.",
    example: "ages = {}\nages.store(:tom, 3)\nages",
    result: "=> {tom: 3}",
  },
  {
    names: ["delete"],
    summary: "Removes a key, and gives its value.",
    example: "ages = { tom: 3, kit: 1 }\nages.delete(:tom)\nages",
    result: "=> {kit: 1}",
  },
  {
    names: ["merge"],
    summary: "Gives a hash with the pairs of both; where a key is in both, the second wins.",
    example: "{ a: 1, b: 2 }.merge({ b: 9 })",
    result: "=> {a: 1, b: 9}",
  },
  {
    names: ["invert"],
    summary: "Gives a hash with the keys and values swapped.",
    example: "{ a: 1 }.invert",
    result: "=> {1 => :a}",
  },
  {
    names: ["transform_values"],
    summary: "Gives a hash with each value changed by the block.",
    example: "{ a: 1 }.transform_values { it * 10 }",
    result: "=> {a: 10}",
  },
  {
    names: ["transform_keys"],
    summary: "Gives a hash with each key changed by the block.",
    example: "{ a: 1 }.transform_keys { it.to_s }",
    result: '=> {"a" => 1}',
  },
];
