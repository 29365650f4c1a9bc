solution: |
  def tip(bill, percent: 10)
    bill * percent / 100.0
  end

  puts tip(45)
  puts tip(80, percent: 25)
cases:
  - { call: tip(45), returns: 4.5 }
  - { call: "tip(60, percent: 15)", returns: 9.0 }
