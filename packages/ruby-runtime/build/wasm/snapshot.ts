import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { Directory, File, type Inode, OpenFile, PreopenDirectory } from "@bjorn3/browser_wasi_shim";

import { TimeZone } from "../../sandbox/worker/time-zone.ts";
import { RubyVm } from "../../sandbox/worker/vm.ts";
import { MEMORY_LIMIT_BYTES } from "../../src/limits.ts";
import { concat, leb128, PAGE_BYTES, Reader, SECTION, sized, vector } from "./binary.ts";
import { STACK_TOP } from "./deep-stack.ts";
import { encode, OP } from "./instructions.ts";
import type { RubyWasm } from "./ruby-wasm.ts";

const HOST_FOLDER = join(import.meta.dirname, "../../sandbox/ruby");
const ARGUMENTS = "ruby -EUTF-8 --disable-gems -rerror_highlight -rdid_you_mean -e_=0".split(" ");
const ENVIRONMENT = [
  "HOME=/script",
  "PWD=/script",
  "TMPDIR=/tmp",
  "LANG=C.UTF-8",
  // For threads and enumerators. The script itself has the large stack of `wat/fibers.wat`.
  "RUBY_FIBER_VM_STACK_SIZE=262144",
  "RUBY_FIBER_MACHINE_STACK_SIZE=720896",
];

/** An address below the stacks, for `wat/end-blocks.wat`. */
export const EXIT_HOOKS_SLOT = 512;

const HAS_MAXIMUM = 1;
const ACTIVE_SEGMENT = 0;
const ZEROS = Buffer.alloc(256);

class BootingVm extends RubyVm {
  boot(): void {
    this.functions._initialize();
    const list = ARGUMENTS.map((text) => this.store(text)).flatMap(([at, size]) => [at, size + 1]);
    const address = this.allocate(list.length * 4);
    new Uint32Array(this.memory.buffer, address).set(list);
    this.functions["ruby-init"](address, ARGUMENTS.length);
    this.evaluate('load "/host/boot.rb"; Fiber.new {}.resume; GC.start; ""');
    const exitHooks = this.valueOfCode("WorkbenchHost::Script::EXIT_HOOKS");
    const stacks = Buffer.from(this.memory.buffer, 0, STACK_TOP);
    stacks.fill(0).writeUInt32LE(exitHooks, EXIT_HOOKS_SLOT);
  }
}

/** Boots Ruby and makes its memory the wasm's data, so that every new instance starts booted. */
export function takeSnapshot(ruby: RubyWasm): void {
  const stock = new Reader(ruby.sections.get(SECTION.memory)!);
  const [_count, _flags, initialPages] = [stock.number(), stock.byte(), stock.number()];
  sizeMemory(ruby, initialPages);
  const output = new File([]);
  const root = new PreopenDirectory(
    "/",
    new Map([
      ["host", readFolder(HOST_FOLDER)],
      ["script", new Directory([])],
    ]),
  );
  const vm = new BootingVm(new WebAssembly.Module(ruby.toBytes()), {
    fds: [new OpenFile(new File([])), new OpenFile(output), new OpenFile(output), root],
    environment: ENVIRONMENT,
    timeZone: new TimeZone(),
    onHeartbeat() {},
  });
  vm.boot();
  if (output.size > 0) throw new Error(`Ruby printed while booting: ${Buffer.from(output.data)}`);

  const memory = Buffer.from(vm.memory.buffer);
  const segments = dataSegments(memory);
  sizeMemory(ruby, memory.length / PAGE_BYTES);
  ruby.sections.set(SECTION.dataCount, concat(leb128(segments.length)));
  ruby.sections.set(SECTION.data, vector(segments));
}

/** Without a maximum, a memory bomb would grow until the system killed the WebView. */
function sizeMemory(ruby: RubyWasm, initialPages: number): void {
  const limits = [initialPages, MEMORY_LIMIT_BYTES / PAGE_BYTES].map(leb128);
  ruby.sections.set(SECTION.memory, vector([concat([HAS_MAXIMUM], ...limits)]));
}

/** One segment for each stretch of memory that is not all zeros. */
function dataSegments(memory: Buffer): Buffer[] {
  const isEmptyAt = (at: number) =>
    at === memory.length || ZEROS.compare(memory, at, at + ZEROS.length) === 0;
  const segments: Buffer[] = [];
  for (let end = 0; end < memory.length; end += ZEROS.length) {
    const start = end;
    while (!isEmptyAt(end)) end += ZEROS.length;
    if (start === end) continue;
    const bytes = sized(memory.subarray(start, end));
    segments.push(concat([ACTIVE_SEGMENT], encode(OP.i32Const, start), [OP.end], bytes));
  }
  return segments;
}

function readFolder(path: string): Directory {
  return new Directory(
    readdirSync(path, { withFileTypes: true }).map((entry): [string, Inode] => {
      const child = join(path, entry.name);
      return [entry.name, entry.isDirectory() ? readFolder(child) : new File(readFileSync(child))];
    }),
  );
}
