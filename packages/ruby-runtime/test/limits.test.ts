import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

import { describe, expect, onTestFinished, test, vi } from "vitest";

import { ENGINES } from "../node/index.ts";
import { OUTPUT_LIMIT_BYTES } from "../src/index.ts";
import { type FromPage, readFromPage } from "../src/messages.ts";
import { filesOf, noInputYet, textsOf, useSandbox } from "./sandbox.ts";

const STOPPABLE = {
  "a loop that rescues everything": "begin; loop {}; rescue Exception; retry; end",
  "a flood of output": 'loop { puts "x" }',
  "one long call into C": "7**50_000_000",
  sleep: "begin; sleep; rescue Exception; retry; end",
  gets: "begin; gets; rescue Exception; retry; end",
};

const BOMBS = [
  ["NoMemoryError", 'list = []; loop { list << "x" * 1_000_000 }'],
  ["SystemStackError", "def dive = dive; dive"],
  ["SystemStackError", "def dive = {a: 1}.each_pair { dive }; dive"],
];

describe.each(ENGINES)("in %s", (engine) => {
  let interrupted: FromPage | undefined;
  const sandbox = useSandbox({
    engine,
    onMessage(text) {
      const message = readFromPage(text);
      if (message?.type === "interrupted") interrupted = message;
    },
  });
  const expectNextRunToWork = async () => expect((await sandbox.run("p 42")).stdout).toBe("42\n");

  test.each(Object.entries(STOPPABLE))("Stop ends %s, and keeps its files", async (_, code) => {
    // With the clocks held, a worker that ignores Stop is not replaced, however busy the machine.
    sandbox.runner.setSuspended(true);
    onTestFinished(() => sandbox.runner.setSuspended(false));
    const result = await sandbox.run(`File.write("log.txt", "kept"); puts "go"; ${code}`, {
      input: noInputYet(),
      onOutput: () => sandbox.runner.stop(),
    });
    expect(result.state).toBe("stopped");
    expect(textsOf(result.changes.written)).toEqual({ "log.txt": "kept" });
    await expectNextRunToWork();
  });

  test.each(["gets", "loop {}"])(
    "Stop interrupts %s, and keeps all that was written",
    async (wait) => {
      const { stdout, stderr, changes } = await sandbox.run(
        `file = File.open("p.txt", "w"); 5000.times { file.puts it }
      begin
        puts "go"; ${wait}
      rescue Interrupt
        puts "bye"
      ensure
        file.print "end"
      end`,
        { input: noInputYet(), onOutput: () => sandbox.runner.stop() },
      );
      expect([stdout, stderr]).toEqual(["go\nbye\n", ""]);
      expect(textsOf(changes.written)["p.txt"]).toMatch(/^0\n[^]*\n4999\nend$/);
      expect(interrupted).toMatchObject({ places: [{ path: "main.rb", line: 3 }] });
    },
  );

  test("a run that follows Stop at once waits its turn, and keeps the input sent ahead", async () => {
    await sandbox.run('puts "go"; loop {}', { onOutput: () => sandbox.runner.stop() });
    const dropped = sandbox.run('puts "dropped"; gets');
    sandbox.runner.stop();
    const kept = sandbox.run("p gets");
    sandbox.runner.sendInput("early");
    expect(await dropped).toMatchObject({ state: "stopped", stdout: "" });
    expect(await kept).toMatchObject({ state: "finished", stdout: '"early\\n"\n' });
  });

  test.each(BOMBS)("%s ends %s with help, and the next run works", async (name, code) => {
    const { failure } = await sandbox.run(code);
    expect(failure).toMatchObject({
      message: expect.stringContaining(name),
      help: expect.any(String),
    });
    await expectNextRunToWork();
  });

  test("output is truncated, and the script goes on", async () => {
    const { stdout, stderr } = await sandbox.run('3000.times { puts "x" * 999 }; raise "last"');
    expect(stdout).toHaveLength(OUTPUT_LIMIT_BYTES);
    expect(stderr).toMatch(/truncated at 1 MB[^]*last \(RuntimeError\)/);
  });

  test("nothing carries over to the next run", async () => {
    const random = "p rand(2**60), Random.new_seed, [*1..20].shuffle";
    const leave = '$a = A = ENV["A"] = "1"; def a = 1; File.write("a", 1); File.write("/tmp/a", 1)';
    const first = await sandbox.run(`${leave}; ${random}`);
    const second = await sandbox.run(
      `warn [$a, defined?(A), ENV["A"], defined?(a), *Dir["{.,/tmp}/a"]].compact.inspect; ${random}`,
    );
    expect(second.stderr).toBe("[]\n");
    expect(new Set(`${first.stdout}${second.stdout}`.trim().split("\n")).size).toBe(6);
  });

  test("a script reaches neither the network, JavaScript nor other files", async () => {
    const onConnection = vi.fn<() => void>();
    const server = createServer(onConnection).listen(0, "127.0.0.1");
    onTestFinished(() => void server.close());
    await once(server, "listening");
    const { port } = server.address() as AddressInfo;
    const attempts = [
      `require "socket"; TCPSocket.new("127.0.0.1", ${port})`,
      `require "net/http"; Net::HTTP.get(URI("http://127.0.0.1:${port}"))`,
      `require "open-uri"; URI.open("https://127.0.0.1:${port}")`,
      'require "js"',
      `File.read(${JSON.stringify(import.meta.filename)})`,
      'File.write("../beside.txt", "a")',
    ];
    const rescued = attempts.map((code) => `begin; ${code}; rescue Exception; puts $!; end`);
    const { stdout } = await sandbox.run(rescued.join("\n"));
    expect(stdout.trim().split("\n")).toEqual([
      ...Array(3).fill(expect.stringContaining("Scripts cannot use the network here.")),
      "Scripts cannot use JavaScript here.",
      expect.stringContaining("No such file"),
      expect.stringContaining("Permission denied"),
    ]);

    const bridge = await sandbox.run(
      `require "js.so"; JS.eval("fetch('http://127.0.0.1:${port}')")`,
    );
    expect(bridge.failure?.message).toContain("Scripts cannot use JavaScript");
    expect(onConnection).not.toHaveBeenCalled();
  });

  test("a run reports what it did to its folder", async () => {
    const { changes } = await sandbox.run(
      'Dir.mkdir("out"); File.rename("a.txt", "out/a.txt"); File.open("b.txt", "a").print "é"',
      { files: filesOf({ "a.txt": "a", "b.txt": "b", "c.txt": "c" }) },
    );
    expect(textsOf(changes.written)).toEqual({ "b.txt": "bé", "out/a.txt": "a" });
    expect(changes).toMatchObject({ createdFolders: ["out"], deleted: ["a.txt"] });
  });
});
