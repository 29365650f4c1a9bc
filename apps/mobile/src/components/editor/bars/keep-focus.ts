/** Props for a view whose buttons must leave the keyboard where it is. On a phone they always do. */
export const keepFocus = {};
