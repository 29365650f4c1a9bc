export const keepFocus = { onMouseDown: (event: MouseEvent) => event.preventDefault() };
