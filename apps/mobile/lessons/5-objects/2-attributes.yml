startsFromExample: 1
solution: |
  class Wallet
    attr_reader :coins

    def initialize
      @coins = 10
    end

    def earn(amount)
      return if amount < 0
      @coins += amount
    end

    def to_s
      "#{@coins} coins"
    end
  end

  wallet = Wallet.new
  wallet.earn(5)
  puts wallet
cases:
  - call: |-
      wallet = Wallet.new
      wallet.earn(5)
      wallet.earn(-3)
      wallet.coins
    returns: 15
  - call: |-
      wallet = Wallet.new
      wallet.earn(2)
      wallet.to_s
    returns: '"12 coins"'
