solution: |
  width = 4
  length = 7
  puts width * length

  width += 2
  puts width * length
cases:
  - shows: [28, 42]
  - call: width
    returns: 6
