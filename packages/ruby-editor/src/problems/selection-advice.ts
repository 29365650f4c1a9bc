import { codeTokens, readLines, textOf } from "./source.ts";

const UNKNOWN_NAME =
  /^(?:NameError|NoMethodError): (?:undefined .*?method '|uninitialized constant (?:\w+::)*)([^'\s]+)/;
const ABOUT_NIL = /^(?:NoMethodError|TypeError|ArgumentError): .*\bnil\b/;

/**
 * Advice for a selection that failed for want of something that the rest of its file defines.
 * `failure` is "Class: message".
 */
export function selectionAdvice(
  failure: string,
  { selected, rest }: { selected: string; rest: string },
): string | undefined {
  // An `@instance` or `$global` variable that was never set is nil, and raises no NameError.
  const wanted = ABOUT_NIL.test(failure)
    ? (selected.match(/[@$]\w+/g) ?? [])
    : (UNKNOWN_NAME.exec(failure)?.slice(1) ?? []);
  const name = wanted.find((it) => defines(rest, it) && !defines(selected, it));
  return (
    name &&
    `${name} is defined outside the selection, and only the selection ran: select those lines too, or run the whole file.`
  );
}

/** Whether `code` assigns the name, has it as a parameter, defines it or requires its library. */
function defines(code: string, name: string): boolean {
  const library = name.toLowerCase();
  return code
    .split("\n")
    .filter((text) => text.includes(name) || text.includes(library))
    .some((text) => {
      if (/^\s*require\s+["'](\w+)/.exec(text)?.[1] === library) return name !== library;
      const [line] = readLines(text);
      return codeTokens(line).some(
        (token) =>
          textOf(line, token) === name &&
          token.role !== "call" &&
          token.role !== "content" &&
          isDefinition(text.slice(0, token.from), text.slice(token.to)),
      );
    });
}

function isDefinition(before: string, after: string): boolean {
  const isAssigned = /^(?:\s*,\s*\*?[@$]?\w+)*\s*(?:\|\|)?=(?![=~>])/.test(after);
  const isBlockParameter = /(?:\bdo|\{)\s*\|[^|]*$/.test(before);
  return isAssigned || isBlockParameter || /\b(?:def\s[^=]*|(?:class|module|for)\s+)$/.test(before);
}
