solution: |
  print "Month, from 1 to 12? "
  month = gets.to_i

  case month
  when 3..5 then puts "spring"
  when 6..8 then puts "summer"
  when 9..11 then puts "autumn"
  when 12, 1, 2 then puts "winter"
  else puts "No such month"
  end
cases:
  - { input: [12], shows: [winter], without: [spring, summer, autumn] }
  - { input: [5], shows: [spring], without: [summer, autumn, winter] }
  - { input: [1], shows: [winter], without: [spring, summer, autumn] }
  - { input: [2], shows: [winter], without: [spring, summer, autumn] }
  - { input: [3], shows: [spring], without: [summer, autumn, winter] }
  - { input: [6], shows: [summer], without: [spring, autumn, winter] }
  - { input: [8], shows: [summer], without: [spring, autumn, winter] }
  - { input: [9], shows: [autumn|fall], without: [spring, summer, winter] }
  - { input: [11], shows: [autumn|fall], without: [spring, summer, winter] }
