/** How a terminal would draw text. Colours are `#rrggbb`. */
export type Pen = {
  colour?: string;
  background?: string;
  bold?: boolean;
  dim?: boolean;
  italic?: boolean;
  underline?: boolean;
  inverse?: boolean;
};

// Black, red, green, yellow, blue, magenta, cyan and white, then their bright forms.
const TEXT_COLOURS = (
  "#000000 #FF8A8A #93E1B6 #F2C86B #7DB8FF #E0A3F5 #6FD6D6 #F2F2F2 " +
  "#A3A3A3 #FFA8A8 #B4F0CF #FFE08F #A3CEFF #EDC2FA #9BEAEA #FFFFFF"
).split(" ");
const BACKGROUNDS = (
  "#000000 #B82B2B #1E8449 #D4AE1F #1F4FA3 #8E38AD #11838A #D0D0D0 " +
  "#505050 #FF7B7B #6FDD8B #FFE866 #6FA8FF #E99CFF #7FE6E6 #FFFFFF"
).split(" ");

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

function rgb([red = 0, green = 0, blue = 0]: number[]): string {
  const digits = [red, green, blue].map((level) =>
    Math.min(level, 255).toString(16).padStart(2, "0"),
  );
  return `#${digits.join("")}`;
}

/** One of xterm's 256 colours: the named ones, a 6×6×6 cube, then greys. */
function indexed(named: string[], index = 0): string {
  if (index < 16) return named[index];
  if (index >= 232) return rgb(Array(3).fill(8 + (index - 232) * 10));
  const levels = [36, 6, 1].map((step) => Math.floor((index - 16) / step) % 6);
  return rgb(levels.map((level) => (level ? 55 + level * 40 : 0)));
}

/** Takes what follows 38 or 48 off the list: `5;index` or `2;red;green;blue`. */
function takeColour(codes: number[], named: string[]): string {
  return codes.shift() === 5 ? indexed(named, codes.shift()) : rgb(codes.splice(0, 3));
}

function effectOf(code: number, following: number[]): Pen | undefined {
  if (code >= 30 && code <= 37) return { colour: TEXT_COLOURS[code - 30] };
  if (code >= 90 && code <= 97) return { colour: TEXT_COLOURS[code - 90 + 8] };
  if (code >= 40 && code <= 47) return { background: BACKGROUNDS[code - 40] };
  if (code >= 100 && code <= 107) return { background: BACKGROUNDS[code - 100 + 8] };
  if (code === 38) return { colour: takeColour(following, TEXT_COLOURS) };
  if (code === 48) return { background: takeColour(following, BACKGROUNDS) };
  return SWITCHES[code];
}

/** The pen after a "select graphic rendition" sequence, `\e[…m`. */
export function restyle(pen: Pen, parameters: number[]): Pen {
  const codes = [...parameters];
  let next = pen;
  for (let code = codes.shift(); code !== undefined; code = codes.shift()) {
    next = code === 0 ? {} : { ...next, ...effectOf(code, codes) };
  }
  return next;
}
