/** Without a JIT, encoding or checking a piece of this size takes a few milliseconds. */
export const PIECE_CHARACTERS = 256 * 1024;
export const PIECE_ITEMS = 100;

type Item = { base64?: string };

/** An item whose `base64` is part number `part`, from 0, of `parts`. */
export type Part<Whole> = Whole & { part: number; parts: number };

function* partsOf<Whole extends Item>(item: Whole): Generator<Part<Whole>> {
  const parts = Math.max(1, Math.ceil((item.base64?.length ?? 0) / PIECE_CHARACTERS));
  for (let part = 0; part < parts; part++) {
    const base64 = item.base64?.slice(part * PIECE_CHARACTERS, (part + 1) * PIECE_CHARACTERS);
    yield { ...item, base64, part, parts };
  }
}

/** Groups small items and cuts up large ones, so that no message holds up the app. */
export function* inPieces<Whole extends Item>(items: Whole[]): Generator<Part<Whole>[]> {
  let piece: Part<Whole>[] = [];
  let characters = 0;
  for (const item of items) {
    for (const part of partsOf(item)) {
      const length = part.base64?.length ?? 0;
      if (piece.length === PIECE_ITEMS || characters + length > PIECE_CHARACTERS) {
        yield piece;
        piece = [];
        characters = 0;
      }
      piece.push(part);
      characters += length;
    }
  }
  if (piece.length > 0) yield piece;
}

/** Undoes `inPieces`. An item whose last part never comes is dropped. */
export class PieceJoiner {
  private unfinished = "";

  /** Returns the items that this piece completes. */
  add<Whole extends Item>(piece: Part<Whole>[]): Whole[] {
    const complete: Whole[] = [];
    for (const item of piece) {
      const base64 = item.part === 0 ? item.base64 : this.unfinished + item.base64;
      const isLast = item.part === item.parts - 1;
      if (isLast) complete.push({ ...item, base64 });
      this.unfinished = isLast ? "" : (base64 ?? "");
    }
    return complete;
  }
}
