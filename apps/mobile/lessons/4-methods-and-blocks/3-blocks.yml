solution: |
  def each_even(limit)
    number = 2
    while number <= limit
      yield number
      number += 2
    end
  end

  each_even(6) { |n| puts n }
cases:
  - call: |-
      seen = []
      each_even(6) { |n| seen << n }
      seen
    returns: "[2, 4, 6]"
  - call: |-
      seen = []
      each_even(9) { |n| seen << n }
      seen
    returns: "[2, 4, 6, 8]"
