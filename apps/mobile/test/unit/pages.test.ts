import { afterEach, describe, expect, test, vi } from "vitest";

import { addressFor, ONLY_WEB, titleFromAddress } from "@/lib/pages/address";
import { ANSWER_LIMIT_MS, PageReader } from "@/lib/pages/page-reader";

describe("the address bar", () => {
  test.each([
    [" ruby-lang.org ", "https://ruby-lang.org/"],
    ["HTTP://Example.COM/A b", "http://example.com/A%20b"],
    ["example.school/ruby?a=1", "https://example.school/ruby?a=1"],
    ["example.org:8443", "https://example.org:8443/"],
    ["bücher.de", "https://xn--bcher-kva.de/"],
    ["localhost:4567/a", "http://localhost:4567/a"],
    ["127.0.0.1:8080", "http://127.0.0.1:8080/"],
  ])("opens %j", (typed, address) => expect(addressFor(typed)).toBe(address));

  test.each([
    "ruby",
    "Array.new",
    "main.rb",
    "list.empty?",
    "Array#map",
    "File::open",
    "Data::define",
    "3.14",
    "file: not found",
    "a && b = #{c}",
    "me@example.com",
  ])("searches for %j", (typed) => {
    expect(new URL(addressFor(typed)).searchParams.get("q")).toBe(typed);
  });

  test.each(["file:///a.rb", " JavaScript:1", "data:text/html,a", "ftp://example.com", "tel:1"])(
    "refuses %j",
    (typed) => expect(() => addressFor(typed)).toThrow(ONLY_WEB),
  );

  test("names a broken address", () => {
    expect(() => addressFor("http://")).toThrow("not a valid address");
  });
});

describe("a request to a page", () => {
  afterEach(() => void vi.useRealTimers());

  function asked(reader: PageReader, wants: "selection" | "html" = "selection") {
    let id = "";
    const result = reader.read(wants, (request) => (id = request.id));
    return {
      result,
      answer: (text: unknown) => reader.receive(JSON.stringify({ id, text, title: "" })),
    };
  }

  test("ignores malformed messages and answers to an earlier request", async () => {
    const reader = new PageReader();
    const [first, second] = [asked(reader), asked(reader)];
    for (const junk of [undefined, {}, "", "{", "null"]) reader.receive(junk);
    first.answer("old");
    second.answer(7);
    second.answer("new");
    expect(await first.result).toBeNull();
    expect(await second.result).toMatchObject({ text: "new" });
  });

  test("to save is not lost to a run, and says so if the page goes first", async () => {
    const reader = new PageReader();
    const [save, run] = [asked(reader, "html"), asked(reader)];
    save.answer("<p>");
    reader.cancel();
    await expect(run.result).rejects.toThrow("The page changed");
    expect(await save.result).toMatchObject({ text: "<p>" });
  });

  test("cannot be kept open and answered later", async () => {
    vi.useFakeTimers();
    const { result, answer } = asked(new PageReader());
    vi.advanceTimersByTime(ANSWER_LIMIT_MS);
    answer("late");
    await expect(result).rejects.toThrow("did not answer");
  });
});

test.each([
  ["https://example.org/", "example.org"],
  ["https://example.org/ruby/loops.html?a=1#b", "example.org ruby loops"],
  ["http://localhost:4567/caf%C3%A9/Q&A/100%", "localhost café Q&A 100%"],
])("an untitled page at %s is called %s", (address, title) => {
  expect(titleFromAddress(address)).toBe(title);
});
