import type { CompletionContext } from "../context.ts";
import { requiredNames } from "./core.ts";

/** What a test calls without a receiver, likeliest first, with what follows each name. */
type Helpers = ReadonlyMap<string, string>;

const followedBy = (suffix: string, names: string) =>
  names.split(/\s+/).map((name) => [name, suffix] as const);

const MINITEST: Helpers = new Map([
  ...followedBy(
    " ",
    `assert_equal assert assert_nil assert_includes assert_empty assert_in_delta assert_match
     assert_instance_of refute refute_equal refute_nil refute_includes refute_empty describe it`,
  ),
  ...followedBy("(", "assert_raises assert_output"),
  ...followedBy("", "skip"),
]);

const RSPEC: Helpers = new Map([
  ...followedBy(" ", "describe context it before be"),
  ...followedBy(
    "(",
    `expect eq eql let allow receive double instance_double raise_error be_a be_within match_array
     contain_exactly have_attributes`,
  ),
  ...followedBy("", "subject described_class be_nil be_empty be_truthy be_falsey"),
]);

const NONE: Helpers = new Map();

export const isTestHelper = (name: string): boolean => MINITEST.has(name) || RSPEC.has(name);

/** Goes by what the file requires, and else by its name. */
export function testHelpersAt({ path, outline }: CompletionContext): Helpers {
  const required = requiredNames(outline);
  if (required.some((name) => name.startsWith("minitest"))) return MINITEST;
  const usesRspec = required.includes("rspec") || outline.usesOf("RSpec").length > 0;
  if (usesRspec || path.endsWith("_spec.rb")) return RSPEC;
  const isNamedAsTest = /(?:^|\/)test_[^/]*$|_test\.rb$/.test(path);
  return isNamedAsTest || outline.usesOf("Minitest").length > 0 ? MINITEST : NONE;
}
