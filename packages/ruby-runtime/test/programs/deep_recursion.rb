# Recurses 2,000 levels through each core method that takes a block. Prints the methods that fall
# short, and then how many did not. The test sets PART and PARTS, to stay far from the time limit.
LEVELS = 2000
File.write("lines.txt", "a\n")

# A receiver, arguments with which the methods call their block, and the methods.
METHODS = [
  [[2, 1], [], %i[
    all? any? bsearch bsearch_index chunk chunk_while collect collect! collect_concat count cycle delete_if
    detect drop_while each each_entry each_index each_with_index fill filter filter! filter_map find find_all
    find_index flat_map group_by index inject instance_eval instance_exec keep_if map map! max max_by min min_by
    minmax minmax_by none? one? partition permutation product reduce reject reject! reverse_each rfind rindex
    select select! slice_after slice_before slice_when sort sort! sort_by sort_by! sum take_while tap then to_h
    to_set uniq uniq! zip
  ]],
  [[2, 1], [1], %i[combination each_cons each_slice each_with_object grep grep_v repeated_combination repeated_permutation]],
  [[2, 1], [5], %i[delete fetch fetch_values]],
  [{a: 1, b: 2}, [], %i[
    all? any? count cycle delete_if drop_while each each_key each_pair each_value find find_index keep_if map max
    min minmax none? one? reject reject! reverse_each select select! sort sum take_while to_h transform_keys
    transform_keys! transform_values transform_values! uniq zip
  ]],
  [{a: 1}, [1], %i[delete fetch fetch_values]],
  [{a: 1}, [{a: 2}], %i[merge update]],
  [1..2, [], %i[any? bsearch count each map max min minmax reject reverse_each select step sum to_h to_set]],
  [Set[2, 1], [], %i[classify delete_if divide each keep_if map! reject! select!]],
  ["ab", [], %i[bytes chars codepoints each_byte each_char each_codepoint each_grapheme_cluster each_line lines split]],
  ["ab", ["b"], %i[unpack upto]],
  ["ab", [/a/], %i[gsub gsub! match scan sub sub!]],
  [2, [], %i[step times]],
  [2, [2], %i[downto upto]],
  [Struct.new(:a).new(1), [], %i[each each_pair select to_h]],
  [Data.define(:a).new(1), [], %i[to_h]],
  [[2, 1].each, [], %i[each each_with_index with_index]],
  [[2, 1].each, [1], %i[with_object]],
  [[2, 1].lazy, [], %i[chunk drop_while filter_map flat_map map reject select slice_when take_while uniq with_index zip]],
  [Class.new, [], %i[class_eval class_exec]],
  [Mutex.new, [], %i[synchronize]]
]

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
METHODS.each do |receiver, arguments, names|
  names.each do |name|
    CALLS["#{receiver.class}##{name}"] = lambda do |&block|
      result = receiver.dup.public_send(name, *arguments, &block)
      result.first(2) if Enumerator === result
    end
  end
end

def dive(levels, call) = levels == 0 ? throw(:bottom, true) : call.() { dive(levels - 1, call) }

deep, shallow = CALLS.keys[(PART..).step(PARTS)].partition do |label|
  catch(:bottom) { dive(LEVELS, CALLS[label]) && false }
rescue SystemStackError
  false
end
p shallow, deep.size
