const NO_PANNING = { touchAction: "none" };

/** A browser has no custom actions, so its keyboard and screen readers open the key's choices. */
export const flickTarget = (isOpen: boolean, toggle: () => void) => ({
  style: NO_PANNING,
  "aria-haspopup": true,
  "aria-expanded": isOpen,
  onClick: ({ detail: pointerClicks }: MouseEvent) => pointerClicks === 0 && toggle(),
  onContextMenu: (event: MouseEvent) => event.preventDefault(),
});
