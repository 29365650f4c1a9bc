startsFromExample: 1
solution: |
  FILE = "todo.txt"

  def load_tasks
    return [] unless File.exist?(FILE)
    File.read(FILE).split("\n")
  end

  def show(tasks)
    tasks.each_with_index do |task, i|
      puts "#{i + 1}. #{task}"
    end
  end

  tasks = load_tasks
  loop do
    show(tasks)
    print "Task, number or q? "
    line = gets.to_s.strip
    break if line == "q" || line == ""

    n = line.to_i
    if line == "clear"
      tasks.clear
    elsif line != n.to_s
      tasks << line
    elsif n.between?(1, tasks.length)
      task = tasks.delete_at(n - 1)
      puts "Done: #{task}"
    end
    File.write(FILE, tasks.join("\n"))
  end
cases:
  - input: [Buy tea, clear, Call Kai, q]
    call: File.read("todo.txt")
    returns: '"Call Kai"'
    without: [tea, clear]
  - input: [Buy tea, clear, q]
    call: File.exist?("todo.txt") && File.read("todo.txt").include?("tea")
    returns: false
