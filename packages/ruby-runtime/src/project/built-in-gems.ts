const DEFAULT_AND_BUNDLED = `abbrev base64 benchmark bundler csv date delegate did_you_mean digest drb
  english erb error_highlight etc fcntl fileutils find forwardable getoptlong ipaddr irb json logger
  matrix minitest mutex_m net-ftp net-http net-imap net-pop net-protocol net-smtp observer open-uri
  open3 openssl optparse ostruct power_assert pp prettyprint prime prism pstore psych rake rdoc
  readline reline repl_type_completor resolv resolv-replace rexml rinda rss ruby2_keywords
  securerandom shellwords singleton stringio strscan syntax_suggest tempfile test-unit time timeout
  tmpdir tsort typeprof un uri weakref yaml zlib`;

/** These are part of Ruby itself, or the sandbox has a library in their place. */
const WITHOUT_A_GEM = "bigdecimal io-console io-nonblock io-wait pathname set";

/** The gems that a script can require without installing them. */
export const BUILT_IN_GEMS = `${DEFAULT_AND_BUNDLED} ${WITHOUT_A_GEM}`.split(/\s+/);
