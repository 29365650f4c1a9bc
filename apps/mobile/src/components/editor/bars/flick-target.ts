/** Props that a five-way key needs only in a browser. */
export const flickTarget = (_isOpen: boolean, _toggle: () => void) => ({});
