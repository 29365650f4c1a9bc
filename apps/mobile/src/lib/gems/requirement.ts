type Segment = number | string;

/** `1.2.rc3` gives 1, 2, "rc" and 3. */
const segmentsOf = (version: string): Segment[] =>
  (version.match(/\d+|[a-z]+/gi) ?? []).map((text) => (/\d/.test(text) ? Number(text) : text));

/** The numbers before any pre-release part. */
function releaseOf(version: Segment[]): Segment[] {
  const end = version.findIndex((segment) => typeof segment === "string");
  return end < 0 ? version : version.slice(0, end);
}

/** Negative if `a` is the older. A pre-release is older than its release. */
function compare(a: Segment[], b: Segment[]): number {
  for (let index = 0; index < Math.max(a.length, b.length); index++) {
    const [left, right] = [a[index] ?? 0, b[index] ?? 0];
    if (left === right) continue;
    if (typeof left === typeof right) return left < right ? -1 : 1;
    return typeof left === "string" ? -1 : 1;
  }
  return 0;
}

/** Whether a version meets a requirement such as `~> 3.12.0`, by the rules of RubyGems. */
export function satisfies(version: string, requirement: string): boolean {
  const [operator, bound = ""] = requirement.split(" ");
  const [actual, wanted] = [segmentsOf(version), segmentsOf(bound)];
  const order = compare(actual, wanted);
  if (operator === "!=") return order !== 0;
  if (operator !== "~>") return operator.includes(order === 0 ? "=" : order < 0 ? "<" : ">");
  const fixed = releaseOf(wanted).slice(0, Math.max(releaseOf(wanted).length - 1, 1));
  return order >= 0 && compare(releaseOf(actual).slice(0, fixed.length), fixed) === 0;
}
