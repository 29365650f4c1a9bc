/** Core classes and modules whose methods are offered. Exceptions are added by reflection. */
// oxfmt-ignore
const CORE = [
  "Object", "Kernel", "Module", "Class", "Comparable", "Enumerable", "NilClass", "TrueClass", "String", "Symbol",
  "Numeric", "Integer", "Float", "Rational", "Complex", "Array", "Hash", "Range", "Set", "Enumerator",
  "Enumerator::Lazy", "Struct", "Data", "Proc", "Method", "Regexp", "MatchData", "Time", "IO", "File", "Dir",
  "Pathname", "Math", "Random", "Fiber", "Thread", "Mutex", "Queue", "Marshal", "Exception",
];

/** What `require` offers, likeliest first, with the classes that each one brings. */
const LIBRARIES: Record<string, string[]> = {
  json: ["JSON"],
  date: ["Date", "DateTime"],
  set: [],
  time: [],
  csv: ["CSV"],
  yaml: ["YAML"],
  prime: ["Prime"],
  securerandom: ["SecureRandom"],
  ostruct: ["OpenStruct"],
  matrix: ["Matrix", "Vector"],
  benchmark: ["Benchmark"],
  stringio: ["StringIO"],
  strscan: ["StringScanner"],
  fileutils: ["FileUtils"],
  forwardable: ["Forwardable"],
  singleton: ["Singleton"],
  base64: ["Base64"],
  erb: ["ERB"],
  logger: ["Logger"],
  digest: [],
  pathname: [],
  uri: [],
  delegate: [],
  observer: [],
  optparse: [],
  shellwords: [],
  tsort: [],
  zlib: [],
};

/** Methods that exist but need other programs, signals or a terminal, or are relics. */
// oxfmt-ignore
const WITHHELD = [
  "system", "spawn", "exec", "fork", "syscall", "trap", "popen", "pipe", "exit!", "ioctl", "fcntl", "flock",
  "mkfifo", "chroot", "crypt", "pid", "wait", "wait_readable", "wait_writable", "wait_priority", "timeout",
  "scheduler", "set_scheduler", "current_scheduler", "schedule", "irb", "gem", "gem_original_require", "test",
  "iterator?", "set_trace_func", "trace_var", "untrace_var", "to_js", "pretty_inspect", "j", "jj", "Kernel#select", "Kernel.select",
  "IO.select", "File.select",
];

export const CATALOGUE = { core: CORE, libraries: LIBRARIES, withheld: WITHHELD };
