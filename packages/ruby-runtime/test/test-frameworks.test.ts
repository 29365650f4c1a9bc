import { describe, expect, test } from "vitest";

import { packGems, RSPEC_GEMS, unpackGem } from "./packed-gems.ts";
import { filesOf, useSandbox } from "./sandbox.ts";

const sandbox = useSandbox();
const gems = packGems([...RSPEC_GEMS, "rainbow"]).map(unpackGem);
const LIBRARY = {
  "shop/lib/price.rb": "def half(cents) = cents / 2\ndef share(cents) = cents / 0",
};

/** Each has a pass, a failure on line 5, an error on line 6, a skipped test and an unwritten one. */
const SUITES = {
  Minitest: {
    fileName: "shop/test/price_test.rb",
    helpers: { "shop/test/helper.rb": 'require "minitest/autorun"' },
    code: `require "helper"
      require "price"
      class PriceTest < Minitest::Test
        def test_even = assert_equal(2, half(4))
        def test_odd = assert_equal(3, half(5))
        def test_share = assert_equal(1, share(1))
        def test_later = (skip; assert_equal(0, half(0)))
        def test_unwritten = skip
      end`,
  },
  "test-unit": {
    fileName: "shop/test/unit/test_price.rb",
    helpers: {},
    code: `require "test/unit"
      require "./lib/price"
      class PriceTest < Test::Unit::TestCase
        def test_even = assert_equal(2, half(4))
        def test_odd = assert_equal(3, half(5))
        def test_share = assert_equal(1, share(1))
        def test_later = (omit; assert_equal(0, half(0)))
        def test_unwritten = pend
      end`,
  },
  RSpec: {
    fileName: "shop/spec/price_spec.rb",
    helpers: {
      "shop/.rspec": "--require spec_helper",
      "shop/spec/spec_helper.rb": 'require "price"; Price = 1',
    },
    code: `

      describe Price do
        it("even") { expect(half(4)).to eq 2 }
        it("odd") { expect(half(5)).to eq 3 }
        it("share") { expect(share(1)).to eq 1 }
        xit("later") { expect(half(0)).to eq 0 }
        it "unwritten"
      end`,
  },
};

describe.each(Object.entries(SUITES))("%s", (_name, { fileName, helpers, code }) => {
  const options = { fileName, gems, files: filesOf({ ...LIBRARY, ...helpers }) };

  test("reports each failure at its line, with advice for an error", async () => {
    const { tests } = await sandbox.run(code, options);
    tests?.failures.sort((a, b) => a.name.localeCompare(b.name));
    expect(tests).toEqual({
      passed: 1,
      failed: 2,
      skipped: 2,
      failures: [
        {
          name: expect.stringContaining("odd"),
          message: expect.stringMatching(/3[^]*2/),
          places: [{ path: fileName, line: 5 }],
        },
        {
          name: expect.stringContaining("share"),
          message: "ZeroDivisionError: divided by 0",
          places: [
            { path: "shop/lib/price.rb", line: 2 },
            { path: fileName, line: 6 },
          ],
          help: expect.stringContaining("zero"),
        },
      ],
    });
  });

  test("runs skipped tests too, but for one that is not written", async () => {
    const { tests } = await sandbox.run(code, { ...options, runSkipped: true });
    expect(tests).toMatchObject({ passed: 2, failed: 2, skipped: 1 });
  });
});

test.each([
  ["RSpec by its name", "module A; RSpec.describe(1) { it { is_expected.to eq 1 } }; end"],
  ["RSpec by describe", "describe(1) { it { is_expected.to eq 1 } }"],
  [
    "Minitest",
    'require "minitest/autorun"; describe(1) { describe(2) { it { _(1).must_equal 1 } } }',
  ],
])("a spec without a helper finds %s", async (_name, code) => {
  const { state, tests } = await sandbox.run(code, { fileName: "a_spec.rb", gems });
  expect([state, tests]).toEqual(["finished", { passed: 1, failed: 0, skipped: 0, failures: [] }]);
});

test("a test that ends the program is a failure", async () => {
  const code = "class T < Minitest::Test\n  def test_quit = exit\nend";
  const { tests } = await sandbox.run(code, { fileName: "a_test.rb" });
  expect(tests).toMatchObject({
    failed: 1,
    failures: [{ name: "T#test_quit", places: [{ line: 2 }] }],
  });
});

test("a spec says which gems it needs", async () => {
  const { failure } = await sandbox.run("describe(1) {}", { fileName: "a_spec.rb" });
  expect(failure?.help).toMatch(/rspec-core.*Install/);
});

test("a gem can be required, beside Bundler, until it is removed", async () => {
  const code = `require "rubygems"; require "json"; require "bundler/setup"; Bundler.require
    gem "rainbow"; require "rainbow"; p Rainbow("a").class`;
  const files = filesOf({ Gemfile: 'gem "rubocop"' });
  expect((await sandbox.run(code, { gems, files })).stdout).toMatch(/^Rainbow::/);
  expect((await sandbox.run(code, { files })).failure?.help).toContain("rainbow may be a gem");
});
