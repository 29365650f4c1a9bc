solution: |
  dinners = []

  3.times do
    print "A dinner? "
    dinners << gets.chomp
  end

  puts dinners.sort
cases:
  - input: [soup, curry, pasta]
    shows: [curry, pasta, soup]
  - input: [rice, tacos, beans]
    shows: [beans, rice, tacos]
