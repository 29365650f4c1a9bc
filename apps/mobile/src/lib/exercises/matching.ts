// Compares output by its words and numbers, so that wording, punctuation and layout do not count.

type Token = string | number;

/** A minus sign belongs to a number unless it follows a word, as in `row-3`. */
const TOKEN = /(?<![\p{L}\d])-\d+(\.\d+)?|\d{1,3}(,\d{3})+(?!\d)(\.\d+)?|\d+(\.\d+)?|\p{L}+/gu;

/** Allows for rounding to cents, and for floats such as 98.60000000000001. */
const TOLERANCE = 0.005;

/** A word after one of these is not being claimed: "neither positive nor negative", "above zero". */
const DENIALS = ["not", "neither", "nor", "than", "above", "below", "over", "under"];

function tokensOf(text: string): Token[] {
  return (text.match(TOKEN) ?? []).map((token) =>
    /\d/.test(token) ? Number(token.replaceAll(",", "")) : token,
  );
}

/** Letter case counts only for a word that is wanted in capitals. */
function matches(wanted: Token, found: Token): boolean {
  if (typeof wanted === "number") return Math.abs(wanted - Number(found)) < TOLERANCE;
  if (wanted === wanted.toUpperCase()) return found === wanted;
  return String(found).toLowerCase() === wanted.toLowerCase();
}

/** How many tokens it takes to see every part of a phrase, in any order. Infinity if one is missing. */
function tokensUntil(phrase: string, tokens: Token[]): number {
  const places = tokensOf(phrase).map((part) => tokens.findIndex((found) => matches(part, found)));
  return places.includes(-1) ? Infinity : Math.max(-1, ...places) + 1;
}

export function showsInOrder(output: string, phrases: string[]): boolean {
  let rest = tokensOf(output);
  for (const phrase of phrases) {
    const used = Math.min(...phrase.split("|").map((choice) => tokensUntil(choice, rest)));
    if (used === Infinity) return false;
    rest = rest.slice(used);
  }
  return true;
}

export function claims(output: string, word: string): boolean {
  const tokens = tokensOf(output);
  const isDenied = (index: number) => DENIALS.includes(String(tokens[index - 1]).toLowerCase());
  return tokens.some((token, index) => matches(word, token) && !isDenied(index));
}

/** A value may have more words than the wanted one, but must have exactly its numbers. */
export function isSameValue(value: string, wanted: string): boolean {
  const numbersOf = (text: string) => tokensOf(text).filter((token) => typeof token === "number");
  const numbers = numbersOf(value);
  const wantedNumbers = numbersOf(wanted);
  return (
    showsInOrder(value, [wanted]) &&
    numbers.length === wantedNumbers.length &&
    wantedNumbers.every((number, index) => matches(number, numbers[index]))
  );
}

/** Looks only at the character that the rows are made of, so spacing and other lines do not count. */
export function drawsRows(output: string, rows: string[]): boolean {
  if (rows.length === 0) return true;
  const ink = rows[0][0];
  const drawn = output
    .split("\n")
    .map((line) => [...line].filter((character) => character === ink).join(""))
    .filter((row) => row !== "");
  return drawn.join("\n") === rows.join("\n");
}
