import { changesBetween, mapOffset, type Span, type TextVersion } from "@workbench/ruby-editor";

function linesAround({ from, to }: Span, { document }: TextVersion): Span {
  const end = document.positionAt(to);
  return {
    from: from - document.positionAt(from).column,
    to: to - end.column + document.line(end.row).length,
  };
}

/**
 * Where code that was selected in an earlier text is now. New lines above and below stay out of it.
 * An end that was at the edge of its line stays at that edge, so that a fix made there is included.
 */
export function followSelection(selection: Span, before: TextVersion, now: TextVersion): Span {
  let { from, to } = selection;
  for (const changes of changesBetween(before, now)) {
    const ends = [mapOffset(from, changes, "after"), mapOffset(to, changes, "before")];
    [from, to] = [Math.min(...ends), Math.max(...ends)];
  }
  const { document } = before;
  const oldLines = linesAround(selection, before);
  const beganLine = document.slice(oldLines.from, selection.from).trim() === "";
  const endedLine = selection.to === oldLines.to && document.positionAt(selection.to).column > 0;
  const lines = linesAround({ from, to }, now);
  return { from: beganLine ? lines.from : from, to: endedLine ? lines.to : to };
}
