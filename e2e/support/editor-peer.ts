import { fileURLToPath } from "node:url";

import type { Page } from "@playwright/test";
import { build } from "vite";

/** Ordinary Ruby of exactly this many lines, a multiple of ten, with a line break after the last. */
export const longScript = (lines: number) =>
  Array.from(
    { length: lines / 10 },
    (_, n) => `# Adds up the orders of shop ${n} for a report
class Shop${n} < Struct.new(:name, :orders)
  def total(discount = 0.${n % 100}, currency: :eur)
    items = orders.select { |order| order[:paid] }
    count = items.sum { |item| item[:price] * ${n} }
    puts "#{name} sold #{items.size} for #{count}"
    @last_total = (count * (1 - discount)).round(2)
  end
end

`,
  ).join("");

let bundle: string | undefined;

/** Shows `text` in a focused CodeMirror with our editor's features. Resolves to the time that took. */
export async function openCodeMirror(page: Page, text: string): Promise<number> {
  const entry = fileURLToPath(new URL("editor-peer-page.js", import.meta.url));
  const lib = { entry, name: "peer", formats: ["iife" as const] };
  bundle ??= await build({
    configFile: false,
    logLevel: "error",
    build: { write: false, lib },
  }).then((built) => (built as { output: { code: string }[] }[])[0].output[0].code);
  await page.addScriptTag({ content: bundle });
  return page.evaluate(
    (doc) => (window as unknown as { peer: { open(doc: string): number } }).peer.open(doc),
    text,
  );
}
