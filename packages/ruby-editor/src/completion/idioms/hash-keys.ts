import { NOWHERE, rowOf, type Outline, type Place } from "../outline/outline.ts";
import { itemStarts } from "../outline/walk.ts";
import { propose, type Idiom } from "./idiom.ts";

const LOOKUP = /([@$]*\w+|\])(?:\[|\.(?:fetch|dig|delete|key\?|has_key\?)\()(:?\w*|["'][^"'#\\]*)$/;
const MAX_KEYS = 8;
/** How far above the caret a hash literal is looked for, when the name was not given one. */
const NEARBY_LINES = 40;

/** The symbol or plain string at `place`, as it is written in a look-up. */
function keyAt(outline: Outline, place: Place): string[] {
  const { kind, role, text, opens } = outline.token(place);
  if (role === "label") return [`:${text.slice(0, -1)}`];
  if (kind === "symbol" && !opens) return text.length > 1 ? [text] : [];
  const isPlainString = opens?.kind === "string" && outline.token(place + 2).text === text;
  return isPlainString ? [text + outline.token(place + 1).text + text] : [];
}

function literalKeys(outline: Outline, opener: Place): string[] {
  if (opener === NOWHERE || outline.token(opener).opens?.kind !== "hash") return [];
  return itemStarts(outline, outline.next(opener)).flatMap((item) => keyAt(outline, item));
}

/** The keys that the hash `name` was given, in a literal or one at a time. */
function keysOf(outline: Outline, name: string, caret: Place): string[] {
  return outline.usesOf(name.replace(/^[@$]+/, "")).flatMap(({ place }) => {
    const { text, spaced } = outline.token(place + 1);
    if (text === "=") return literalKeys(outline, outline.next(place + 1));
    const isBeingTyped = place + 2 === caret || place + 3 === caret;
    return text === "[" && !spaced && !isBeingTyped ? keyAt(outline, place + 2) : [];
  });
}

function nearbyKeys(outline: Outline, caret: Place): string[] {
  const keys: string[] = [];
  for (
    let at = outline.previous(caret);
    at !== NOWHERE && keys.length < MAX_KEYS;
    at = outline.previous(at)
  ) {
    if (rowOf(caret) - rowOf(at) > NEARBY_LINES) break;
    keys.push(...literalKeys(outline, at));
  }
  return keys;
}

/** `:name` in `cat[`. A parameter, or a hash inside another, takes the keys of the literals nearby. */
export const hashKeys: Idiom = ({ context }) => {
  const { outline, place, textBefore, typed, slot } = context;
  const [, name, written] = LOOKUP.exec((textBefore + typed).slice(-80)) ?? [];
  if (name === undefined) return [];
  const quote = /^["']/.exec(written)?.[0];
  if ((slot === "text") !== (quote !== undefined)) return [];
  const own = keysOf(outline, name, place);
  const isPassedIn =
    name === "]" || outline.usesOf(name).some(({ use }) => /^(?:p|blockP)arameter$/.test(use.role));
  const keys = own.length > 0 || !isPassedIn ? own : nearbyKeys(outline, place);
  const texts = keys
    .map((key) => (quote && key[0] !== ":" ? quote + key.slice(1, -1) + quote : key))
    .filter((key) => key.startsWith(written))
    .map((key) => key.slice(written.length - typed.length));
  return propose(context, texts, own.length > 0 ? 0.5 : 0.2, own.length > 0 ? 3 : 2).slice(
    0,
    MAX_KEYS,
  );
};
