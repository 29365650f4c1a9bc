/** Runs in a page. Declarations that keep an element readable without the styles that were missed. */
export function fallbackStyle(
  element: Element,
  missed: { sheets: Set<string>; files: Set<string> },
): string[] {
  const INHERITED = ["color", "font-family", "font-weight", "white-space"];
  const style = getComputedStyle(element);
  const hasGround = style.backgroundColor !== "rgba(0, 0, 0, 0)";
  const declarations: string[] = [];

  if (missed.sheets.size > 0) {
    const parentStyle = element.parentElement && getComputedStyle(element.parentElement);
    for (const name of INHERITED) {
      const value = style.getPropertyValue(name);
      if (value !== parentStyle?.getPropertyValue(name)) declarations.push(`${name}:${value}`);
    }
    if (hasGround) declarations.push(`background-color:${style.backgroundColor}`);
    if (style.display === "none" && !element.closest("head")) declarations.push("display:none");
  }

  const picture = /url\("([^"]*)"\)/.exec(style.backgroundImage)?.[1];
  if (picture && missed.files.has(picture) && !hasGround) {
    const [red, green, blue] = style.color.match(/[\d.]+/g)?.map(Number) ?? [];
    const isLightText = red + green + blue > 3 * 160;
    if (isLightText) declarations.push("background-color:#222");
  }
  return declarations;
}
