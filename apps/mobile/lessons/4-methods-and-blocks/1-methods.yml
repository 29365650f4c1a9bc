solution: |
  def fahrenheit(celsius)
    celsius * 1.8 + 32
  end

  puts fahrenheit(100)
cases:
  - { call: fahrenheit(100), returns: 212.0 }
  - { call: fahrenheit(37), returns: 98.6 }
