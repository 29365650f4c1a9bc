/** How a terminal would draw text. Colours are CSS values. */
export type Pen = {
  colour?: string;
  background?: string;
  bold?: boolean;
  dim?: boolean;
  italic?: boolean;
  underline?: boolean;
  inverse?: boolean;
};

// Black to white, then their bright forms. Black is a grey, so that it shows on the console.
const NAMED = (
  "#7D8797 #FF8A8A #93E1B6 #F2C86B #7DB8FF #E0A3F5 #6FD6D6 #E6E8EC " +
  "#9AA4B4 #FFA8A8 #B4F0CF #FFE08F #A3CEFF #EDC2FA #9BEAEA #FFFFFF"
).split(" ");
const NAMED_BACKGROUNDS = "#000000 #A32626 #1C6B3F #7A5C00 #1F4FA3 #7A2E99 #116B6B #6B7280".split(
  " ",
);

const SWITCHES: Record<number, Pen> = {
  1: { bold: true },
  2: { dim: true },
  3: { italic: true },
  4: { underline: true },
  7: { inverse: true },
  22: { bold: false, dim: false },
  23: { italic: false },
  24: { underline: false },
  27: { inverse: false },
  39: { colour: undefined },
  49: { background: undefined },
};

const rgb = (channels: number[]) =>
  `rgb(${[0, 1, 2].map((at) => Math.min(channels[at] ?? 0, 255)).join(",")})`;

/** One of xterm's 256 colours: the named ones, a 6×6×6 cube, then greys. */
function indexed(index = 0): string {
  if (index < 16) return NAMED[index];
  if (index >= 232) return rgb(Array(3).fill(8 + (index - 232) * 10));
  const levels = [36, 6, 1].map((step) => Math.floor((index - 16) / step) % 6);
  return rgb(levels.map((level) => (level ? 55 + level * 40 : 0)));
}

/** The pen after a "select graphic rendition" sequence, `\e[…m`. */
export function restyle(pen: Pen, parameters: number[]): Pen {
  const codes = [...parameters];
  let next = pen;
  for (let code = codes.shift(); code !== undefined; code = codes.shift()) {
    const [group, digit] = [Math.floor(code / 10), code % 10];
    if (code === 0) next = {};
    else if (code === 38 || code === 48) {
      const value = codes.shift() === 5 ? indexed(codes.shift()) : rgb(codes.splice(0, 3));
      next = { ...next, [code === 38 ? "colour" : "background"]: value };
    } else if (digit < 8 && (group === 3 || group === 9)) {
      next = { ...next, colour: NAMED[group === 3 ? digit : digit + 8] };
    } else if (digit < 8 && (group === 4 || group === 10)) {
      next = { ...next, background: NAMED_BACKGROUNDS[digit] };
    } else next = { ...next, ...SWITCHES[code] };
  }
  return next;
}
