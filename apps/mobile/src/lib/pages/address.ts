import { Refusal } from "@/lib/refusal";

export const ONLY_WEB = "Only http and https addresses can open here";

const SEARCH = "https://duckduckgo.com/?q=";
const SCHEME =
  /^(?:[a-z][a-z\d+.-]*:\/\/|(?:about|blob|data|file|intent|javascript|mailto|tel):[^\s:])/i;
const HOST_AND_REST = /^([^\s/?#:@[]+|\[[\da-f:]+\])(:\d+)?([/?#]\S*)?$/i;
const LOCAL_HOST = /^(?:localhost|\d{1,3}(?:\.\d{1,3}){3}|\[.*\])$/i;
const DOMAIN = /^[^.]+(?:\.[^.]+)*\.[a-z]{2,}$/i;
/** `Array.new`, `list.each` and `main.rb` look like domains too, and are meant as searches. */
const COMMON_ENDING = /\.(?:com|org|net|edu|gov|dev|app|info|guide|blog|(?!rb)[a-z]{2})$/i;

export const isWebAddress = (address: string) => /^https?:\/\/[^\s/]/i.test(address);

function checked(address: string): string {
  try {
    return new URL(address).href;
  } catch {
    throw new Refusal("This is not a valid address");
  }
}

/** Where the text of the address bar leads: to a site, or to a search for it. */
export function addressFor(typed: string): string {
  const text = typed.trim();
  if (/^https?:\/\//i.test(text)) return checked(text);
  if (SCHEME.test(text)) throw new Refusal(ONLY_WEB);
  const [, host = "", port, rest] = HOST_AND_REST.exec(text) ?? [];
  if (LOCAL_HOST.test(host)) return checked(`http://${text}`);
  const isSite = DOMAIN.test(host) && (port || rest?.startsWith("/") || COMMON_ENDING.test(host));
  return isSite ? checked(`https://${text}`) : SEARCH + encodeURIComponent(text);
}

/** What to call a page that has no title: `https://a.org/ruby/loops.html` gives `a.org ruby loops`. */
export function titleFromAddress(address: string): string {
  const { hostname, pathname } = new URL(address);
  const path = pathname.replace(/\.html?$/i, "");
  // As a query's value, a broken escape such as `100%` decodes without an error.
  const decoded = new URLSearchParams(`path=${path.replaceAll("&", "%26")}`).get("path");
  return `${hostname}${decoded}`.replaceAll("/", " ").trim();
}
