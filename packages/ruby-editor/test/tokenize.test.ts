import { describe, expect, test } from "vitest";

import { highlight, tokenize } from "../src/index.ts";

/** The text with each coloured run but operators and methods written as kind‹text›. */
function painted(text: string, hidden = ["plain", "operator", "method"]): string {
  const paint = ({ kind, text: run }: { kind: string; text: string }) =>
    hidden.includes(kind) ? run : run.replace(/^(.*\S)/, `${kind.slice(0, 3)}‹$1›`);
  return highlight(text)
    .map((runs) => runs.map(paint).join(""))
    .join("\n");
}

const source = (marked: string) =>
  marked.replace(/(?:com|str|reg|sym|num|key|con|var|met)‹|›/g, "");

describe("colours", () => {
  test.each([
    "x = num‹1› com‹# one›",
    "com‹=begin›\ncom‹def x›\ncom‹=end›\nkey‹nil›",
    'com‹__END__›\ncom‹"open›\ncom‹end›',
    "con‹Math›::con‹PI›",
    "a ? b : c",
    "a ? b: c",
    "ok ?str‹'y'›:str‹'n'›",
    "num‹0›..num‹9›",
    "i+num‹1›",
    "num‹1_000 0xff 0b10 1.5e-3 2r 3i›",
    "num‹3›.times",
    "inject(sym‹:+›)",
    'sym‹:a? :b= :[]= :<=> :@c :"d e"›',
    "{ sym‹:a›=>num‹1›, sym‹if:› num‹2› }",
    "var‹@a @@b $c $! $1›",
    "puts str‹?a›, str‹?\\n›",
    'str‹"a \\" ›'.replace(" ›", "› ") + '#{f(str‹"b›#{c}str‹"›)}str‹"›',
    "str‹'#{a} \\' b'›",
    'str‹"›var‹#@name›str‹"›',
    "str‹%q(a (b) c)› + d",
    "str‹%w[a b]› + sym‹%i[c d]›",
    "str‹%(a (›\nstr‹b) c)› + d",
    "a % b %num‹2›",
    "a / b / c",
    "total /count",
    "a /num‹2› + b /num‹3›",
    "a /= num‹2›",
    "s.split reg‹/,/›",
    "check reg‹/a b/i›, s",
    "x = reg‹/a›#{b}\nreg‹ c # d›\nreg‹/x›",
    "reg‹%r{a{2}/}›",
    "f(str‹<<~A›.chomp, str‹<<-'B'›)\nstr‹  a› #{b}\n  str‹A›\nstr‹ #{c}›\n str‹B›\nkey‹nil›",
    "x = str‹<<A›\nstr‹ A›\nstr‹A›\nkey‹nil›",
    "list <<item",
    "key‹class› <<key‹self›",
    "a.class.end&.then",
    "a.\n  class",
    "key‹def› end; key‹end›",
    "key‹def› /(other) = num‹1›",
    "key‹def self›.class = num‹1›",
    "key‹alias› + -",
    "größe = con‹Ärger›.名前",
    "key‹defined?›(a) key‹and not› b",
    "a!=b",
  ])("%s", (marked) => expect(painted(source(marked))).toBe(marked));

  test.each([
    "met‹puts› name",
    "name.met‹upcase›",
    "def met‹name=›(value)",
    'met‹greet› "Ada"',
    "met‹area›(w) + met‹odd?› + h",
  ])("methods in %s", (marked) => {
    expect(painted(source(marked), ["plain", "operator", "keyword", "string"])).toBe(marked);
  });

  test("CRLF reads like LF", () => {
    const text = "x = <<A\na\nA\n=begin\n=end\nif x\n  y \\\n  + 1\nend\n__END__\nz";
    expect(painted(text.replaceAll("\n", "\r\n")).replaceAll("\r", "")).toBe(painted(text));
  });
});

describe("nesting", () => {
  const open = (text: string) => {
    const kinds: string[] = [];
    for (let { frame } = tokenize(text).at(-1)!.end; frame; frame = frame.parent) {
      kinds.unshift(frame.kind);
    }
    return kinds.join(" ");
  };

  test.each([
    ["class A\ndef b\nc.each do |d|\nif e", "class def do if"],
    ["f([{ a: g {", "parentheses brackets hash block"],
    ["->(a) {", "block"],
    ['"a #{', "string interpolation"],
    ["while a do", "while"],
    ["for a in b do\nloop do", "for do"],
    ["def a=(b)", "def"],
    ["def a b = 1", "def"],
    ["def ==(b) = true", ""],
    ["return if a", ""],
  ])("%j leaves %j open", (text, kinds) => expect(open(text)).toBe(kinds));

  test.each([
    ["an unclosed bracket", "def a\n  f(b, [\nend"],
    ["a trailing dot", "def a\n  b.\nend"],
    ["a lone def", "def\nend"],
    ["unclosed pipes", "a do |b\n  c | d\nend"],
    ["stray closers", "def a\n  )]}\nend\nend"],
    ["a lone sigil", "def a\n  @\n  $\n  :\nend"],
  ])("recovers from %s", (_, text) => expect(open(text)).toBe(""));
});
