import type { Frame } from "../../ruby/nesting.ts";
import { rowOf, type LocatedUse, type Outline, type Place } from "./outline.ts";
import { innermost, isDefinitionBody, isScope, type Use } from "./uses.ts";
import { openerOf } from "./walk.ts";

export function declaresLocal({ role, spelling, stem, initial }: Use): boolean {
  if (spelling !== stem || stem[0] !== initial) return false;
  return role === "assigned" || role === "parameter" || role === "blockParameter";
}

/** Which locals can be seen from one place. */
export class Scope {
  private readonly outline: Outline;
  private readonly place: Place;
  private readonly frame: Frame | null;
  private readonly definitionDepth: number;
  private readonly openers = new Map<number, Place>();

  constructor(outline: Outline, place: Place, frame: Frame | null) {
    this.outline = outline;
    this.place = place;
    this.frame = frame;
    this.definitionDepth = innermost(frame, isDefinitionBody)?.depth ?? 0;
  }

  /** Where a construct around this place was opened. */
  opener(frame: Frame): Place {
    let opener = this.openers.get(frame.depth);
    if (opener === undefined) {
      this.openers.set(frame.depth, (opener = openerOf(this.outline, frame, this.place)));
    }
    return opener;
  }

  sees({ use, place }: LocatedUse): boolean {
    if (place >= this.place) return false;
    // The body of `def area(side) = side * side` comes after its frame has closed.
    if (use.role === "parameter" && rowOf(place) === rowOf(this.place)) return true;
    const depth = innermost(this.outline.token(place).frame, isScope)?.depth ?? 0;
    if (depth < this.definitionDepth) return false;
    if (depth === 0) return true;
    const shared = innermost(this.frame, (frame) => frame.depth === depth);
    return shared !== null && place > this.opener(shared);
  }
}
